import { join } from 'node:path';
import { refuseDevSources, refuseOversize } from '../bundleRules';
import { ROOT } from '../project';

test.each(['dev/logins.ts', './dev/logins.ts', join(ROOT, 'dev/logins.ts')])(
  'refuses a bundle that holds %s',
  source => {
    expect(() => refuseDevSources(['index.js', source])).toThrow('logins.ts');
  },
);

test("a library's own dev folder may ship", () => {
  expect(() =>
    refuseDevSources(['node_modules/a/dev/b.js', 'device.ts']),
  ).not.toThrow();
});

test('allows 6,600,000 bytes and no more', () => {
  expect(() => refuseOversize(6_600_000)).not.toThrow();
  expect(() => refuseOversize(6_600_001)).toThrow('too large');
});
