import { initializeApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import {
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import {
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import {
  type GlobalOptions,
  setGlobalOptions,
} from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { type CallName, CALLS } from '../../../domain/calls/contract';
import { Refusal } from '../../../domain/calls/errors';
import { entriesOf } from '../../../domain/collections';
import { fromStored } from '../../../domain/data/documents';
import type { Millis } from '../../../domain/time';
import { mirrorName } from '../accounts/profile';
import { countMessage } from '../chat/messages';
import { mirrorBlock } from '../chat/blocks';
import { JOBS } from '../jobs';
import { countSave } from '../listings/interest';
import type { Providers } from '../providers/providers';
import { runTask } from '../tasks';
import { dispatch } from './dispatch';
import { createServer, type Server } from './server';

interface Setup {
  /** Called on first use, because secrets can't be read while deploying. */
  providers(): Providers;
  now(): Millis;
  options: GlobalOptions;
}

const LONG_RUN = { timeoutSeconds: 540 };

/** A caller can put anything at the front of this header; Google appends the truth. */
const addressOf = ({ rawRequest }: CallableRequest): string =>
  rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'direct';

/** Every Cloud Function, by the name that it is deployed under. */
export const buildFunctions = ({
  providers,
  now,
  options,
}: Setup): Record<string, unknown> => {
  setGlobalOptions(options);
  const app = initializeApp();
  let started: Server | undefined;
  const server = (): Server =>
    (started ??= createServer(app, providers(), now));

  const callable = (name: CallName): unknown =>
    onCall(async request => {
      try {
        return await dispatch(
          server(),
          name,
          { userId: request.auth?.uid, address: addressOf(request) },
          request.data,
        );
      } catch (error) {
        if (error instanceof Refusal) {
          throw new HttpsError('failed-precondition', error.code, {
            code: error.code,
            details: error.details,
          });
        }
        logger.error(`${name} failed`, error);
        throw new HttpsError('internal', 'unknown', { code: 'unknown' });
      }
    });

  return {
    ...Object.fromEntries(
      Object.keys(CALLS).map(name => [name, callable(name as CallName)]),
    ),
    ...Object.fromEntries(
      entriesOf(JOBS).map(([name, { schedule, run }]) => [
        name,
        onSchedule({ schedule, ...LONG_RUN }, () => run(server())),
      ]),
    ),
    onTask: onDocumentCreated(
      { document: 'tasks/{id}', retry: true, ...LONG_RUN },
      ({ params }) => runTask(server(), params.id),
    ),
    onMessage: onDocumentCreated(
      { document: 'conversations/{chat}/messages/{id}', retry: true },
      ({ data }) =>
        data && countMessage(server(), fromStored('messages', data.data())),
    ),
    onSave: onDocumentWritten(
      { document: 'saved/{id}', retry: true },
      ({ params }) => countSave(server(), params.id),
    ),
    onBlock: onDocumentWritten(
      { document: 'blocks/{id}', retry: true },
      ({ params }) => mirrorBlock(server(), params.id),
    ),
    onUser: onDocumentWritten(
      { document: 'users/{id}', retry: true },
      async ({ data, params }) => {
        if (
          data?.before.get('displayName') !== data?.after.get('displayName')
        ) {
          await mirrorName(server(), params.id);
        }
      },
    ),
  };
};
