import BanIcon from 'lucide-react-native/icons/ban';
import type { FC } from 'react';
import { useIntent } from '../../context/IntentContext';
import { useWording } from '../../context/LocaleContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Body } from '../common/Screen';

/** Stands in for a page by someone whom the user has blocked. */
export const BlockedState: FC<{ userId: string }> = ({ userId }) => {
  const { t } = useWording();
  const perform = useIntent();
  return (
    <Body>
      <EmptyState
        icon={BanIcon}
        tone="muted"
        title={t('trust.blockedTitle')}
        body={t('trust.blockBody')}
      >
        <Button
          look="secondary"
          label={t('trust.unblock')}
          onPress={() => perform({ type: 'unblock', userId })}
        />
      </EmptyState>
    </Body>
  );
};
