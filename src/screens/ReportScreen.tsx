import type { FC } from 'react';
import type { Grounds } from '../../domain/moderation/verdict';
import { reportReasons } from '../../domain/trust/report';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/ErrorLine';
import { Body, Footer, Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { GroundsFields, useGroundsForm } from '../components/trust/Grounds';
import { useEnvironment } from '../context/EnvironmentContext';
import { useFeedback } from '../context/FeedbackContext';
import { useWording } from '../context/LocaleContext';
import { useUserId } from '../context/SessionContext';
import { useAction } from '../hooks/data/useAction';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import type { ScreenProps } from '../navigation/routes';
import { fileReport } from '../services/firestore/ownWrites';

export const ReportScreen: FC<ScreenProps<'Report'>> = ({
  route: { params: target },
  navigation,
}) => {
  const { backend } = useEnvironment();
  const { t } = useWording();
  const { toast } = useFeedback();
  const userId = useUserId() ?? '';
  const send = useAction(
    (grounds: Grounds) =>
      fileReport(backend, userId, { ...target, ...grounds }),
    {
      inline: true,
      onDone: () => {
        toast(t('trust.reported'));
        release();
        navigation.goBack();
      },
    },
  );
  const form = useGroundsForm(send.run);
  const release = useLeaveGuard(form.values.note !== '');
  return (
    <Screen header={t(`trust.report.${target.targetType}`)}>
      <Body attempts={form.attempts}>
        <Text color="muted">{t('trust.reportBody')}</Text>
        <GroundsFields form={form} reasons={reportReasons(target)} />
      </Body>
      <Footer>
        <Failure error={send.error} />
        <Button
          label={t('trust.sendReport')}
          busy={send.busy}
          onPress={form.submit}
        />
      </Footer>
    </Screen>
  );
};
