import type { FC } from 'react';
import { cardOf } from '../../../domain/listing/listing';
import { type Report, reportReasons } from '../../../domain/trust/report';
import { useWording } from '../../context/LocaleContext';
import { useDoc } from '../../hooks/data/useDoc';
import { endedText } from '../../utils/describeListing';
import { Row } from '../common/layout';
import { Text } from '../common/Text';
import { ListingRow } from '../listing/ListingRow';
import { RequestSummary } from '../requests/RequestSummary';
import { GroundsBanner } from '../trust/Grounds';
import { PersonName } from '../trust/Person';
import { type CaseProps, VerdictCard } from './VerdictCard';

export const ReportCase: FC<CaseProps<Report>> = ({
  item: report,
  onDecide,
}) => {
  const { t } = useWording();
  const { targetType, targetId } = report;
  const listing = useDoc(
    'listings',
    targetType === 'listing' ? targetId : null,
    { moderating: true },
  ).data;
  const request = useDoc(
    'requests',
    targetType === 'request' ? targetId : null,
    { moderating: true },
  ).data;

  return (
    <VerdictCard
      ownerId={(listing ?? request)?.ownerId ?? targetId}
      since={report.createdAt}
      reasons={reportReasons(report)}
      labels={{
        against: t(`moderation.act.${targetType}`),
        inFavour: t('moderation.dismiss'),
      }}
      onDecide={onDecide}
    >
      <GroundsBanner
        title={t(`moderation.reported.${targetType}`)}
        reason={report.reason}
        note={report.note}
      />
      {listing ? (
        <ListingRow
          card={cardOf(listing)}
          ended={endedText(t, listing)}
          withoutHeart
        />
      ) : null}
      {request ? <RequestSummary request={request} /> : null}
      {listing === null || request === null ? (
        <Text color="muted">{t('listing.unavailable')}</Text>
      ) : null}
      <Row>
        <Text type="small" color="muted">
          {t('moderation.reportedBy')}
        </Text>
        <PersonName userId={report.reporterId} type="label" />
      </Row>
    </VerdictCard>
  );
};
