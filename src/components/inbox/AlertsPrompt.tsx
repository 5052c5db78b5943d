import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import type { FC } from 'react';
import { useWording } from '../../context/LocaleContext';
import { useAlertPermission } from '../../hooks/inbox/useAlerts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/layout';

/** Our own question before the system's, which can be asked only once. */
export const AlertsPrompt: FC<{ body: string }> = ({ body }) => {
  const { t } = useWording();
  const { choice, enable, decline } = useAlertPermission();
  return choice === 'unasked' ? (
    <Banner icon={BellRingIcon} body={body}>
      <Row wrap>
        <Button small label={t('inbox.enable')} onPress={enable} />
        <Button
          small
          look="plain"
          label={t('inbox.notNow')}
          onPress={decline}
        />
      </Row>
    </Banner>
  ) : null;
};
