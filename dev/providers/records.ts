import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export interface Records<Value> {
  get(id: string): Value | undefined;
  all(): Value[];
  set(id: string, value: Value): void;
  remove(id: string): void;
}

/** JSON files that several processes can share. A rename makes each write whole. */
export const recordsIn = <Value>(folder: string): Records<Value> => {
  fs.mkdirSync(folder, { recursive: true });
  const fileOf = (id: string): string => path.join(folder, `${id}.json`);
  const get = (id: string): Value | undefined =>
    fs.existsSync(fileOf(id))
      ? JSON.parse(fs.readFileSync(fileOf(id), 'utf8'))
      : undefined;
  return {
    get,
    all: () =>
      fs
        .readdirSync(folder)
        .filter(name => name.endsWith('.json'))
        .flatMap(name => get(path.basename(name, '.json')) ?? []),
    set: (id, value) => {
      const draft = path.join(folder, randomUUID());
      fs.writeFileSync(draft, JSON.stringify(value));
      fs.renameSync(draft, fileOf(id));
    },
    remove: id => fs.rmSync(fileOf(id), { force: true }),
  };
};
