import BellIcon from 'lucide-react-native/icons/bell';
import type { FC } from 'react';
import { useIntent } from '../../context/IntentContext';
import { useWording } from '../../context/LocaleContext';
import { useUnreadNotifications } from '../../hooks/inbox/useUnread';
import { IconButton } from '../common/IconButton';

export const Bell: FC = () => {
  const { t } = useWording();
  const perform = useIntent();
  return (
    <IconButton
      glyph={BellIcon}
      ground="card"
      label={t('inbox.title')}
      count={useUnreadNotifications().length}
      onPress={() => perform({ type: 'open', to: ['Inbox', undefined] })}
    />
  );
};
