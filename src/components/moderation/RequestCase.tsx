import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import { contactDetailsIn } from '../../../domain/input/contactDetails';
import { REASONS_FOR } from '../../../domain/moderation/verdict';
import type { WantedRequest } from '../../../domain/requests/request';
import { useWording } from '../../context/LocaleContext';
import { Banner } from '../common/Banner';
import { RequestSummary } from '../requests/RequestSummary';
import { type CaseProps, VerdictCard } from './VerdictCard';

export const RequestCase: FC<CaseProps<WantedRequest>> = ({
  item: request,
  onDecide,
}) => {
  const { t } = useWording();
  return (
    <VerdictCard
      ownerId={request.ownerId}
      since={request.queuedAt}
      reasons={REASONS_FOR.request}
      onDecide={onDecide}
    >
      {contactDetailsIn(`${request.title}\n${request.requirements}`).length >
      0 ? (
        <Banner
          tone="caution"
          icon={TriangleAlertIcon}
          body={t('moderation.hints.contact-in-text')}
        />
      ) : null}
      <RequestSummary request={request} />
    </VerdictCard>
  );
};
