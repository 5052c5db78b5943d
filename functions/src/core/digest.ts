import { createHash } from 'node:crypto';

/** A stable id for something that must not appear in one, or that is too long. */
export const digest = (...parts: (string | number)[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
