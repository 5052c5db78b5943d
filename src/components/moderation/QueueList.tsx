import { useQuery } from '@tanstack/react-query';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { FC, ReactElement } from 'react';
import type { Documents } from '../../../domain/data/documents';
import { HOUR } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { type QueueName, useQueue } from '../../hooks/moderation/useQueue';
import { call } from '../../services/calls';
import { SEPARATOR } from '../../utils/describeListing';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import type { CaseProps } from './VerdictCard';

export interface QueueListProps<Name extends QueueName> {
  name: Name;
  Case: FC<CaseProps<Documents[Name]>>;
}

const MissingProviders: FC = () => {
  const { backend, device } = useEnvironment();
  const { t } = useWording();
  const onServer =
    useQuery({
      queryKey: ['settings', 'providers'],
      queryFn: () => call(backend, 'missingProviders', {}),
      staleTime: HOUR,
    }).data ?? [];
  const missing = [
    ...onServer,
    ...(['mediaStore', 'pushGateway', 'cardEntry'] as const).filter(
      name => !device[name],
    ),
  ];
  return missing.length > 0 ? (
    <Banner
      tone="caution"
      title={t('moderation.missing')}
      body={missing
        .map(name => t(`moderation.providers.${name}`))
        .join(SEPARATOR)}
    />
  ) : null;
};

export const QueueList = <Name extends QueueName>({
  name,
  Case,
}: QueueListProps<Name>): ReactElement => {
  const { t } = useWording();
  const { items, decide } = useQueue(name);
  return (
    <PagedList
      list={items}
      renderItem={item => (
        <Case
          key={item.id}
          item={item}
          onDecide={grounds => decide(item, grounds)}
        />
      )}
      skeleton={[320, 320]}
      header={<MissingProviders />}
      empty={
        <EmptyState
          icon={CircleCheckIcon}
          tone="good"
          title={t('moderation.clearTitle')}
          body={t('moderation.clearBody')}
        >
          <Button
            look="secondary"
            label={t('moderation.checkAgain')}
            onPress={items.refetch}
          />
        </EmptyState>
      }
    />
  );
};
