import path from 'node:path';
import { type LocalOutbox, localOutbox } from './outbox';
import { type LocalProcessor, localProcessor } from './processor';
import { type LocalVault, localVault } from './vault';

export interface LocalProviders {
  mail: LocalOutbox;
  sms: LocalOutbox;
  payments: LocalProcessor;
  media: LocalVault;
}

/** They keep their state in a folder, because each emulated function is its own process. */
export const localProviders = (folder: string): LocalProviders => {
  const outbox = localOutbox(path.join(folder, 'outbox'));
  return {
    mail: outbox,
    sms: outbox,
    payments: localProcessor(path.join(folder, 'charges')),
    media: localVault(path.join(folder, 'media')),
  };
};
