import GavelIcon from 'lucide-react-native/icons/gavel';
import type { FC, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QUERIES } from '../../../domain/data/queries';
import type { Decision, LogEntry } from '../../../domain/moderation/log';
import { type Color, COLORS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useList } from '../../hooks/data/usePages';
import { useGo } from '../../hooks/useGo';
import { SEPARATOR } from '../../utils/describeListing';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PersonName } from '../trust/Person';

const EDGES: Record<Decision, Color> = {
  approved: 'good',
  restored: 'good',
  dismissed: 'muted',
  rejected: 'caution',
  removed: 'bad',
  suspended: 'bad',
};

const TARGET_SCREENS = { listing: 'Listing', request: 'Request' } as const;

const HistoryRow: FC<{ entry: LogEntry }> = ({ entry }) => {
  const { t, format } = useWording();
  const go = useGo();
  const { decision, targetType, rejectReason } = entry;
  const open = (): void =>
    targetType === 'listing' || targetType === 'request'
      ? go.to(TARGET_SCREENS[targetType], { id: entry.targetId })
      : go.to('Seller', { id: entry.subjectId });
  return (
    <Touchable
      role="link"
      onPress={open}
      style={[styles.row, { borderStartColor: COLORS[EDGES[decision]] }]}
    >
      <Text type="label" color={EDGES[decision]}>
        {[
          t(`moderation.decisions.${decision}`),
          t(`moderation.targets.${targetType}`),
        ].join(SEPARATOR)}
      </Text>
      {entry.title ? <Text own>{entry.title}</Text> : null}
      {rejectReason ? (
        <Text type="small" color="muted">
          {t(`reasons.${rejectReason}`)}
        </Text>
      ) : null}
      {entry.rejectNote ? (
        <Text type="small" color="muted" own>
          {entry.rejectNote}
        </Text>
      ) : null}
      <Row apart>
        <PersonName userId={entry.moderatorId} type="caption" />
        <Text type="caption" color="muted">
          {format.ago(entry.createdAt)}
        </Text>
      </Row>
    </Touchable>
  );
};

const renderEntry = (entry: LogEntry): ReactElement => (
  <HistoryRow entry={entry} />
);

export const DecisionHistory: FC = () => {
  const { t } = useWording();
  return (
    <PagedList
      list={useList(QUERIES.history(), { moderating: true })}
      renderItem={renderEntry}
      empty={
        <EmptyState
          icon={GavelIcon}
          tone="muted"
          title={t('moderation.noHistoryTitle')}
          body={t('moderation.noHistoryBody')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  row: {
    gap: 2,
    padding: 12,
    borderStartWidth: 4,
    borderRadius: 6,
    backgroundColor: COLORS.card,
  },
});
