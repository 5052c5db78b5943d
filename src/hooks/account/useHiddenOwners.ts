import { useIds } from '../data/useIdSet';
import { BLOCKED_USERS } from './idSets';

const NONE: string[] = [];

/** The users whose posts are hidden. Lists wait for `known`, so that none flashes by. */
export const useHiddenOwners = (): {
  hiddenOwners: string[];
  known: boolean;
} => {
  const { data, error } = useIds(BLOCKED_USERS);
  return { hiddenOwners: data ?? NONE, known: Boolean(data ?? error) };
};
