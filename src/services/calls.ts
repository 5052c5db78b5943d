import { httpsCallable } from 'firebase/functions';
import type {
  CallInput,
  CallName,
  CallOutput,
} from '../../domain/calls/contract';
import { SECOND } from '../../domain/time';
import type { Backend } from './backend';
import { overNetwork } from './failure';

const PATIENCE = 30 * SECOND;

export const call = <Name extends CallName>(
  { functions }: Backend,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> =>
  overNetwork(
    async () =>
      (
        await httpsCallable<CallInput<Name>, CallOutput<Name>>(
          functions,
          name,
          { timeout: PATIENCE },
        )(input)
      ).data,
  );
