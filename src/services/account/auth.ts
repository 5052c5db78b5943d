import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { CallInput } from '../../../domain/calls/contract';
import type { Backend } from '../backend';
import { call } from '../calls';
import { overNetwork } from '../failure';
import type { Stop } from '../firestore/watch';

export const signInWithCode = async (
  backend: Backend,
  proof: CallInput<'verifyCode'>,
): Promise<void> => {
  const { token } = await call(backend, 'verifyCode', proof);
  await overNetwork(() => signInWithCustomToken(backend.auth, token));
};

export const endSession = ({ auth }: Backend): Promise<void> => signOut(auth);

export const watchUserId = (
  { auth }: Backend,
  listener: (userId: string | null) => void,
): Stop => onAuthStateChanged(auth, user => listener(user?.uid ?? null));
