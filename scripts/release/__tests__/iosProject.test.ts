import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../project';

const read = path => readFileSync(join(ROOT, 'ios', path), 'utf8');
const found = (pattern, path) => new Set(read(path).match(pattern));

test('every font is copied into the app and declared', () => {
  const fonts = new Set(
    readdirSync(join(ROOT, 'src/assets/fonts')).filter(name =>
      name.endsWith('.ttf'),
    ),
  );

  expect(found(/[\w-]+\.ttf/g, 'Baraha/Info.plist')).toEqual(fonts);
  expect(
    found(
      /[\w-]+\.ttf(?= in Resources \*\/,)/g,
      'Baraha.xcodeproj/project.pbxproj',
    ),
  ).toEqual(fonts);
});

test.each(['ar', 'en'])(
  'the name and each permission have a text in %s',
  locale => {
    const keys = /CFBundleDisplayName|\w+UsageDescription/g;

    expect(found(keys, `Baraha/${locale}.lproj/InfoPlist.strings`)).toEqual(
      found(keys, 'Baraha/Info.plist'),
    );
  },
);
