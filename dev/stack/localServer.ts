import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import type { Millis } from '../../domain/time';
import { createServer, type Server } from '../../functions/src/core/server';
import { PROJECT_ID } from '../addresses';
import { type LocalProviders, localProviders } from '../providers';
import { LOOPBACK_ONLY } from './environment';
import { PROVIDERS_FOLDER } from './paths';

export interface LocalServer extends Server {
  providers: LocalProviders;
}

interface LocalServerOptions {
  projectId?: string;
  folder?: string;
  now?: () => Millis;
}

/** The functions' own code, run in this process against the emulators. */
export const localServer = ({
  projectId = PROJECT_ID,
  folder = PROVIDERS_FOLDER,
  now = Date.now,
}: LocalServerOptions = {}): LocalServer => {
  Object.assign(process.env, LOOPBACK_ONLY);
  const providers = localProviders(folder);
  return {
    ...createServer(initializeApp({ projectId }, randomUUID()), providers, now),
    providers,
  };
};
