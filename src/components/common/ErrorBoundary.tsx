import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import {
  Component,
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
} from 'react';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const Crashed: FC<{ error: unknown; onReset(): void }> = ({
  error,
  onReset,
}) => {
  const { device } = useEnvironment();
  const { t } = useWording();
  useEffect(() => device.reportCrash(error, 'screen'), [device, error]);
  return (
    <EmptyState
      icon={CloudAlertIcon}
      tone="bad"
      title={t('common.crashTitle')}
      body={t('common.crashBody')}
    >
      <Button label={t('common.backHome')} onPress={onReset} />
    </EmptyState>
  );
};

interface BoundaryState {
  crash: { error: unknown } | null;
}

/** Reports a crash while drawing, and offers a fresh start. */
export class ErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  override state: BoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): Partial<BoundaryState> {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    return crash ? (
      <Crashed
        error={crash.error}
        onReset={() => this.setState({ crash: null })}
      />
    ) : (
      this.props.children
    );
  }
}
