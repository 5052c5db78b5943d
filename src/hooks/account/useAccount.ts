import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  isMember,
  type Profile,
  type User,
} from '../../../domain/account/user';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useUserId } from '../../context/SessionContext';
import {
  type Preferences,
  writePreferences,
} from '../../services/firestore/ownWrites';
import { useCached, useLiveDoc } from '../data/useLive';

/** The one listener on the user's own document. It also records their language. */
export const useAccountListener = (): void => {
  const { backend } = useEnvironment();
  const { locale } = useWording();
  const user = useLiveDoc('users', useUserId()).data;
  const outdatedId = isMember(user) && user.locale !== locale ? user.id : null;

  useEffect(() => {
    if (outdatedId) {
      // If this fails, the next start tries again.
      writePreferences(backend, outdatedId, { locale }).catch(() => {});
    }
  }, [backend, locale, outdatedId]);
};

/** Null for a guest; undefined while a signed-in user's document is on its way. */
export const useAccount = (): User | null | undefined => {
  const userId = useUserId();
  const user = useCached<User | null>(['users', userId]);
  return userId ? user : null;
};

export const useSetPreferences = (): ((
  preferences: Preferences,
) => Promise<boolean>) => {
  const { backend } = useEnvironment();
  const { toastError } = useFeedback();
  const queryClient = useQueryClient();
  const userId = useUserId() ?? '';
  return async preferences => {
    try {
      await writePreferences(backend, userId, preferences);
      // The public copy follows a moment later, through a trigger.
      queryClient.setQueryData<Profile>(
        ['profiles', userId],
        profile =>
          profile && {
            ...profile,
            displayName: preferences.displayName ?? profile.displayName,
          },
      );
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  };
};
