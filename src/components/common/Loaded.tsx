import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { FC, ReactNode } from 'react';
import { useWording } from '../../context/LocaleContext';
import type { Loadable } from '../../hooks/data/loadable';
import { useOnline } from '../../hooks/data/useOnline';
import { Button } from './Button';
import { EmptyState, Gone } from './EmptyState';
import { Body } from './Screen';
import { Skeleton } from './Skeleton';

interface WaitingProps {
  on: Loadable<unknown>;
  skeleton?: number[];
}

/** What stands in for data that isn't there: offline, an error, or a skeleton. */
export const Waiting: FC<WaitingProps> = ({ on, skeleton }) => {
  const { t, errorText } = useWording();
  const online = useOnline();
  if (!online) {
    return (
      <EmptyState
        icon={WifiOffIcon}
        tone="caution"
        title={t('common.offlineTitle')}
        body={t('common.offlineBody')}
      />
    );
  }
  return on.error ? (
    <EmptyState
      icon={CloudAlertIcon}
      tone="bad"
      title={t('common.errorTitle')}
      body={errorText(on.error)}
    >
      <Button label={t('common.retry')} onPress={on.refetch} />
    </EmptyState>
  ) : (
    <Skeleton heights={skeleton} />
  );
};

export interface LoadedProps<Data> {
  from: Loadable<Data | null>;
  skeleton?: number[];
  children(data: Data): ReactNode;
}

/** The content of a screen about one document. */
export const Loaded = <Data,>({
  from,
  skeleton,
  children,
}: LoadedProps<Data>): ReactNode =>
  from.data ? (
    children(from.data)
  ) : (
    <Body>
      {from.data === null ? (
        <Gone />
      ) : (
        <Waiting on={from} skeleton={skeleton} />
      )}
    </Body>
  );
