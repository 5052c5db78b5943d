import fs from 'node:fs';
import { indexFile } from './indexes/indexFile';

const { indexes, fieldOverrides } = indexFile();

/** One entry to a line, so that a change shows as a short diff. */
const lines = (entries: object[]): string =>
  entries.map(entry => `    ${JSON.stringify(entry)}`).join(',\n');

fs.writeFileSync(
  'firestore.indexes.json',
  `{\n  "indexes": [\n${lines(indexes)}\n  ],\n  "fieldOverrides": [\n${lines(fieldOverrides)}\n  ]\n}\n`,
);
console.log(
  `Wrote ${indexes.length} composite indexes and ${fieldOverrides.length} field settings.`,
);
