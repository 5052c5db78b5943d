import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { MediaType } from '../../domain/media/media';
import { MINUTE } from '../../domain/time';
import { digest } from '../../functions/src/core/digest';
import type { MediaVault } from '../../functions/src/providers/providers';
import { PREVIEW_URL } from '../addresses';
import { findDrawnItem } from './drawnMedia';
import { recordsIn } from './records';

export interface Deposit {
  id: string;
  ownerId: string;
  type: MediaType;
  mimeType: string;
  durationSec?: number;
  confidential: boolean;
}

interface Held extends Deposit {
  claimed: boolean;
  uploadedAt: number;
  secret: string;
}

export interface LocalVault extends MediaVault {
  /** The file's address, or null if the id is someone else's. */
  deposit(file: Deposit, bytes: Buffer | string): string | null;
  withdraw(id: string, ownerId: string): void;
  /** A confidential file opens only with the pass from a brief link. */
  open(id: string, pass: string): { file: string; mimeType: string } | null;
}

const urlOf = (id: string): string => `${PREVIEW_URL}/media/${id}`;

const passFor = ({ secret }: Held, until: number): string =>
  `${until}.${digest(secret, until)}`;

export const localVault = (folder: string): LocalVault => {
  const held = recordsIn<Held>(folder);
  const fileOf = (id: string): string => path.join(folder, `${id}.bin`);
  const erase = (id: string): void => {
    held.remove(id);
    fs.rmSync(fileOf(id), { force: true });
  };
  const eraseWhere = async (test: (file: Held) => boolean): Promise<void> =>
    held
      .all()
      .filter(test)
      .forEach(({ id }) => erase(id));

  return {
    deposit: (file, bytes) => {
      if (!held.get(file.id)) {
        fs.writeFileSync(fileOf(file.id), bytes);
        held.set(file.id, {
          ...file,
          claimed: false,
          uploadedAt: Date.now(),
          secret: randomUUID(),
        });
      }
      return held.get(file.id)?.ownerId === file.ownerId
        ? urlOf(file.id)
        : null;
    },
    withdraw: (id, ownerId) => {
      const file = held.get(id);
      if (file?.ownerId === ownerId && !file.claimed) {
        erase(id);
      }
    },
    open: (id, pass) => {
      const file = held.get(id);
      const until = parseInt(pass, 10);
      return file &&
        (!file.confidential ||
          (until > Date.now() && pass === passFor(file, until)))
        ? { file: fileOf(id), mimeType: file.mimeType }
        : null;
    },
    claim: async (id, ownerId) => {
      const file = held.get(id);
      if (file?.ownerId !== ownerId) {
        const item = findDrawnItem(id);
        return item && { item, confidential: false };
      }
      held.set(id, { ...file, claimed: true });
      const { type, durationSec, confidential } = file;
      return {
        item: {
          id,
          type,
          url: urlOf(id),
          ...(durationSec !== undefined && { durationSec }),
        },
        confidential,
      };
    },
    briefLink: async id => {
      const file = held.get(id);
      if (!file) {
        throw new Error(`No file ${id}`);
      }
      return `${urlOf(id)}?pass=${passFor(file, Date.now() + 5 * MINUTE)}`;
    },
    remove: async id => erase(id),
    removeUnclaimed: before =>
      eraseWhere(file => !file.claimed && file.uploadedAt < before),
    removeAllOf: ownerId => eraseWhere(file => file.ownerId === ownerId),
  };
};
