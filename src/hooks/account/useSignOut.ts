import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useUserId } from '../../context/SessionContext';
import { endSession } from '../../services/account/auth';
import { draftsStore, outboxStore } from '../../services/storage/stores';

export const useSignOut = (): (() => Promise<void>) => {
  const { backend } = useEnvironment();
  const { confirm } = useFeedback();
  const { t } = useWording();
  const userId = useUserId();

  return async () => {
    const [unsent, drafts] = await Promise.all([
      outboxStore(userId).read(),
      draftsStore(userId).read(),
    ]);
    const body = [
      unsent.length > 0 && t('account.unsentWarning', { count: unsent.length }),
      drafts.length > 0 && t('account.draftsWarning'),
      t('account.signOutBody'),
    ]
      .filter(Boolean)
      .join(' ');
    if (
      await confirm({
        title: t('account.signOutTitle'),
        body,
        confirmLabel: t('account.signOut'),
        destructive: true,
      })
    ) {
      await endSession(backend);
    }
  };
};
