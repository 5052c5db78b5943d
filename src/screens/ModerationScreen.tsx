import GavelIcon from 'lucide-react-native/icons/gavel';
import { type FC, useState } from 'react';
import { entriesOf } from '../../domain/collections';
import { tallyOf } from '../../domain/search/count';
import { MembersOnly } from '../components/account/MembersOnly';
import { Gone } from '../components/common/EmptyState';
import { Pinned, Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { DecisionHistory } from '../components/moderation/DecisionHistory';
import { IdentityCase } from '../components/moderation/IdentityCase';
import { ListingCase } from '../components/moderation/ListingCase';
import { QueueList } from '../components/moderation/QueueList';
import { ReportCase } from '../components/moderation/ReportCase';
import { RequestCase } from '../components/moderation/RequestCase';
import { useWording } from '../context/LocaleContext';
import { useQueueCount } from '../hooks/moderation/useQueue';

const VIEWS = {
  listings: <QueueList key="listings" name="listings" Case={ListingCase} />,
  requests: <QueueList key="requests" name="requests" Case={RequestCase} />,
  identityChecks: (
    <QueueList key="identity" name="identityChecks" Case={IdentityCase} />
  ),
  reports: <QueueList key="reports" name="reports" Case={ReportCase} />,
  history: <DecisionHistory />,
};

type ViewName = keyof typeof VIEWS;

const Console: FC = () => {
  const { t, format } = useWording();
  const [view, setView] = useState<ViewName>('listings');
  const counts: Partial<Record<ViewName, number>> = {
    listings: useQueueCount('listings'),
    requests: useQueueCount('requests'),
    identityChecks: useQueueCount('identityChecks'),
    reports: useQueueCount('reports'),
  };
  const labelOf = (name: ViewName): string => {
    const { value, atLeast } = tallyOf(counts[name] ?? 0);
    return (
      t(`moderation.views.${name}`) +
      (value > 0 ? ` (${format.number(value)}${atLeast ? '+' : ''})` : '')
    );
  };
  return (
    <>
      <Pinned>
        <Segments
          values={entriesOf(VIEWS).map(([name]) => name)}
          value={view}
          labelOf={labelOf}
          onChange={setView}
        />
      </Pinned>
      {VIEWS[view]}
    </>
  );
};

export const ModerationScreen: FC = () => {
  const { t } = useWording();
  return (
    <Screen header={t('moderation.title')}>
      <MembersOnly icon={GavelIcon}>
        {({ role }) => (role === 'moderator' ? <Console /> : <Gone />)}
      </MembersOnly>
    </Screen>
  );
};
