import { useQueryClient } from '@tanstack/react-query';
import { isMember } from '../../../domain/account/user';
import { chatId } from '../../../domain/chat/chat';
import { formatPhone } from '../../../domain/input/loginTarget';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import type { Perform } from '../../context/IntentContext';
import { useWording } from '../../context/LocaleContext';
import { useUserId } from '../../context/SessionContext';
import { listingLink } from '../../navigation/links';
import { call } from '../../services/calls';
import { addSavedSearch } from '../../services/firestore/ownWrites';
import { leftToRight } from '../../utils/bidi';
import { useSetId } from '../data/useIdSet';
import { useGo } from '../useGo';
import { BLOCKED_USERS, SAVED_LISTINGS } from './idSets';

/** What stands behind `useIntent`. */
export const usePerformer = (): Perform => {
  const { backend, device, settings } = useEnvironment();
  const { toast, toastError, confirm } = useFeedback();
  const { t } = useWording();
  const queryClient = useQueryClient();
  const go = useGo();
  const userId = useUserId() ?? '';

  const setSaved = useSetId(SAVED_LISTINGS);
  const setBlocked = useSetId(BLOCKED_USERS);

  const reachSeller = async (
    method: 'call' | 'whatsapp',
    listingId: string,
    title: string,
  ): Promise<void> => {
    const { phone } = await call(backend, 'revealPhone', { listingId, method });
    const greeting = t('listing.whatsappGreeting', {
      title,
      link: listingLink(settings.linkOrigin, listingId),
    });
    const link =
      method === 'call'
        ? `tel:${phone}`
        : `https://wa.me/${phone.slice(1)}?text=${encodeURIComponent(greeting)}`;
    const fallback = {
      title: leftToRight(formatPhone(phone)),
      body: t('listing.cannotDial'),
      confirmLabel: t('common.share'),
    };
    if (!(await device.openLink(link)) && (await confirm(fallback))) {
      await device.share(phone);
    }
  };

  const perform: Perform = async intent => {
    switch (intent.type) {
      case 'open':
        return go.to(...intent.to);
      case 'chat':
        return go.to('Chat', {
          id: chatId({ listingId: intent.listingId, buyerId: userId }),
        });
      case 'save':
      case 'unsave':
        return setSaved(intent.listingId, intent.type === 'save');
      case 'unblock':
        return setBlocked(intent.userId, false);
      case 'call':
      case 'whatsapp':
        return reachSeller(intent.type, intent.listingId, intent.title);
      case 'saveSearch':
        await addSavedSearch(backend, userId, intent.search);
        toast(t('search.savedToast'));
        return queryClient.invalidateQueries({ queryKey: ['savedSearches'] });
      case 'block':
        if (
          await confirm({
            title: t('trust.blockTitle'),
            body: t('trust.blockBody'),
            confirmLabel: t('trust.block'),
            destructive: true,
          })
        ) {
          await setBlocked(intent.userId, true);
        }
    }
  };

  // Read at the tap: sign-in resumes an intent before this has rendered again.
  return async intent =>
    isMember(queryClient.getQueryData(['users', userId]))
      ? perform(intent).catch(toastError)
      : go.to('SignIn', { intent });
};
