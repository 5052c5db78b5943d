import { isMember, type User } from '../../../domain/account/user';
import type { Access } from '../../../domain/calls/call';
import {
  type CallName,
  type CallOutput,
  CALLS,
} from '../../../domain/calls/contract';
import { COMMON_ERRORS, ensure, Refusal } from '../../../domain/calls/errors';
import { HANDLERS } from '../handlers';
import type { Caller, Server } from './server';

export interface Origin {
  userId?: string;
  address: string;
}

/** gRPC's ABORTED: the transaction lost to others too many times. */
const CONTENDED = 10;

/** Role and suspension are read on every call, so a change takes effect at once. */
const admit = async (
  server: Server,
  access: Access,
  userId?: string,
): Promise<Pick<User, 'id'> | undefined> => {
  if (access === 'anyone') {
    return userId ? { id: userId } : undefined;
  }
  const user = userId && (await server.doc('users', userId).get()).data();
  ensure(user, 'sign-in-required');
  if (access !== 'account') {
    ensure(isMember(user), 'sign-in-required');
    ensure(!user.suspension, 'suspended');
    ensure(access === 'member' || user.role === 'moderator', 'not-allowed');
  }
  return user;
};

/** Runs a call as its contract says: who may call, with what, and how it may refuse. */
export const dispatch = async <Name extends CallName>(
  server: Server,
  name: Name,
  { userId, address }: Origin,
  data: unknown,
): Promise<CallOutput<Name>> => {
  const { access, input, errors } = CALLS[name];
  const handler = HANDLERS[name] as (
    server: Server,
    caller: Caller<unknown>,
    input: unknown,
  ) => Promise<CallOutput<Name>>;
  const parsed = input.safeParse(data);
  ensure(parsed.success, 'invalid-input');
  try {
    return await handler(
      server,
      { user: await admit(server, access, userId), address },
      parsed.data,
    );
  } catch (error) {
    if (
      error instanceof Refusal &&
      ![...COMMON_ERRORS, ...errors].includes(error.code)
    ) {
      throw new Error(`The contract of ${name} lacks ${error.code}`, {
        cause: error,
      });
    }
    throw (error as { code?: unknown }).code === CONTENDED
      ? new Refusal('busy')
      : error;
  }
};
