import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod/v3';
import { ROOT, type Platform } from './project';

const MISSING = 'is missing';
const DOMAIN = /^([a-z\d-]+\.)+[a-z\d-]+$/;

const text = z.string({ required_error: MISSING }).min(1, MISSING);

const unlessBlank = (format: z.ZodString): z.ZodTypeAny =>
  z.preprocess(value => value || undefined, format.optional());

// Strict, because `app` ships: a secret pasted into it must stop the build.
const section = (shape: z.ZodRawShape): z.ZodTypeAny =>
  z.object(shape, { required_error: MISSING }).strict();

const SECTIONS = {
  app: section({
    firebase: section({
      apiKey: text,
      projectId: text,
      appId: text,
      storageBucket: z.string().optional(),
    }),
    region: text,
    supportEmail: text.pipe(z.string().email('is not an e-mail address')),
    sentryDsn: unlessBlank(z.string().url('is not a DSN')),
    linkDomain: unlessBlank(
      z.string().regex(DOMAIN, 'is not a bare domain, such as example.ae'),
    ),
  }),
  android: section({
    mapsKey: text,
    signing: section({
      storeFile: text.refine(
        file => existsSync(resolve(ROOT, file)),
        'names a file that does not exist',
      ),
      storePassword: text,
      keyAlias: text,
      keyPassword: text,
    }),
  }),
  ios: section({ mapsKey: text, teamId: text }),
};

/** What keeps a settings file from making a release. No line quotes a value. */
export const settingsProblems = (
  file: string,
  platform: Platform,
): string[] => {
  let settings: unknown;
  try {
    settings = JSON.parse(readFileSync(file, 'utf8'));
  } catch {
    return [
      existsSync(file)
        ? 'the file is not valid JSON'
        : 'the file is missing. Copy settings.example.json and fill it in',
    ];
  }
  const { error } = z
    .object({ app: SECTIONS.app, [platform]: SECTIONS[platform] })
    .safeParse(settings);
  return (error?.issues ?? []).map(
    ({ path, message }) => `${path.join('.')} ${message}`,
  );
};
