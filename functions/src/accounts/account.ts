import {
  checkName,
  newUser,
  profileOf,
  type User,
} from '../../../domain/account/user';
import { accepted, ensure } from '../../../domain/calls/errors';
import { QUERIES } from '../../../domain/data/queries';
import { readAll, readFirst } from '../../../domain/data/scan';
import { isEmail, listedForms } from '../../../domain/input/loginTarget';
import { type Handler, type Server, transact } from '../core/server';
import { inheritedSuspension } from './bans';
import { redeemCode } from './codes';

const contactField = (target: string): Partial<User> =>
  isEmail(target) ? { email: target } : { phone: target };

export const findUser = async (
  { source }: Server,
  target: string,
): Promise<User | undefined> =>
  (
    await readFirst(
      source,
      isEmail(target)
        ? QUERIES.usersByEmail(target)
        : QUERIES.usersByPhone(target),
      1,
    )
  )[0];

export const verifyCode: Handler<'verifyCode'> = async (server, _, input) => {
  const target = await redeemCode(server, input);
  const userId = await transact(server, async work => {
    const known = await findUser(work, target);
    if (known) {
      return known.id;
    }
    const suspension = await inheritedSuspension(work, target);
    const created = work.doc('users');
    work.tx.create(created, {
      ...newUser(created.id, work.now()),
      ...contactField(target),
      suspension,
    });
    return created.id;
  });
  return { token: await server.auth.createCustomToken(userId) };
};

export const register: Handler<'register'> = (
  server,
  { user: { id } },
  input,
) =>
  transact(server, async work => {
    const { displayName } = accepted(checkName(input));
    const user = await work.get('users', id);
    if (user.termsAcceptedAt === null) {
      const member = {
        ...user,
        displayName,
        locale: input.locale,
        termsAcceptedAt: work.now(),
      };
      work.tx.set(work.doc('users', id), member);
      work.tx.set(work.doc('profiles', id), profileOf(member));
    }
  });

export const changeContact: Handler<'changeContact'> = async (
  server,
  { user },
  input,
) => {
  const target = await redeemCode(server, input);
  const listed = isEmail(target)
    ? []
    : await readAll(
        server.source,
        QUERIES.listingsOfNumber(user.id, listedForms(target)),
      );
  ensure(listed.length === 0, 'number-on-sale');
  await transact(server, async work => {
    const holder = await findUser(work, target);
    ensure(!holder || holder.id === user.id, 'target-taken');
    work.tx.update(work.doc('users', user.id), contactField(target));
  });
};
