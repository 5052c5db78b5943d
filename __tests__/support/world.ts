import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { localServer } from '../../dev/stack/localServer';
import { RUN } from '../../dev/stack/paths';
import { Refusal } from '../../domain/calls/errors';
import { dispatch } from '../../functions/src/core/dispatch';
import { runTask } from '../../functions/src/tasks';
import { marketOn } from './market';

/**
 * A market in a project of its own, with a clock to move. No trigger runs there,
 * so a test chooses when, and how often, each one does.
 */
export const newWorld = () => {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  let time = Date.UTC(2027, 2, 1, 6);
  const server = localServer({
    projectId,
    folder: path.join(RUN, 'worlds', projectId),
    now: () => time,
  });
  return {
    ...marketOn(server),
    projectId,
    pass: span => (time += span),
    asGuest: (name, input, address = randomUUID()) =>
      dispatch(server, name, { address }, input),
    runTasks: async () => {
      for (const { id } of await server.db
        .collection('tasks')
        .listDocuments()) {
        await runTask(server, id);
      }
    },
  };
};

/** `ok`, or the code that a call was refused with. */
export const outcome = call =>
  call.then(
    () => 'ok',
    error => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );

/** Runs calls at once, repeating one that lost a lock as a user would, and tallies the outcomes. */
export const race = async (count, call) => {
  const persist = async index => {
    const result = await outcome(call(index));
    return result === 'busy' ? persist(index) : result;
  };
  const results = await Promise.all(
    Array.from({ length: count }, (_, index) => persist(index)),
  );
  return results.reduce(
    (tally, result) => ({ ...tally, [result]: (tally[result] ?? 0) + 1 }),
    {},
  );
};
