import { once } from 'node:events';
import path from 'node:path';
import express, { type Request, type Router } from 'express';
import sharp from 'sharp';
import { idSchema } from '../../domain/calls/call';
import { HOST, PORTS } from '../addresses';
import { drawPicture } from '../pictures';
import type { LocalServer } from './localServer';
import { PREVIEW_FOLDER, ROOT } from './paths';

const inRoot = (file: string): string => path.join(ROOT, file);
const ANY_FOLDER = { dotfiles: 'allow' } as const;

const photos = new Map<string, Promise<Buffer>>();

/** A drawing as a JPEG, which costs a screen what a real photo would. */
const photoOf = (name: string): Promise<Buffer> | undefined => {
  const drawing = photos.has(name) ? null : drawPicture(name);
  if (drawing) {
    photos.set(
      name,
      sharp(Buffer.from(drawing)).resize(900).jpeg({ quality: 88 }).toBuffer(),
    );
  }
  return photos.get(name);
};

/** What the stand-in `MediaStore` uploads to, so that a second browser sees the files. */
const mediaRoutes = ({ auth, providers: { media } }: LocalServer): Router => {
  const userOf = async (request: Request): Promise<string> =>
    (await auth.verifyIdToken(request.get('authorization') ?? '')).uid;
  return express
    .Router()
    .param('id', (_, response, next, id) =>
      idSchema.safeParse(id).success ? next() : response.sendStatus(404),
    )
    .put(
      '/:id',
      express.raw({ type: () => true, limit: '200mb' }),
      async (request, response) => {
        const { type, durationSec, confidential } = request.query;
        const url = media.deposit(
          {
            id: request.params.id,
            ownerId: await userOf(request),
            type: type === 'video' ? 'video' : 'image',
            mimeType: request.get('content-type') ?? '',
            durationSec: durationSec ? Number(durationSec) : undefined,
            confidential: confidential === 'true',
          },
          request.body,
        );
        response.status(url ? 200 : 403).json({ id: request.params.id, url });
      },
    )
    .delete('/:id', async (request, response) => {
      media.withdraw(request.params.id, await userOf(request));
      response.sendStatus(204);
    })
    .get('/:id', (request, response) => {
      const found = media.open(request.params.id, String(request.query.pass));
      if (found) {
        response
          .type(found.mimeType)
          .set('content-security-policy', 'sandbox')
          .set('cache-control', request.query.pass ? 'no-store' : 'no-cache')
          .sendFile(found.file, ANY_FOLDER);
      } else {
        response.sendStatus(404);
      }
    });
};

export const startWebServer = async (
  server: LocalServer,
): Promise<() => Promise<void>> => {
  const listener = express()
    .use('/bundle', express.static(PREVIEW_FOLDER))
    .use('/fonts', express.static(inRoot('src/assets/fonts'), { maxAge: '1d' }))
    .use('/media', mediaRoutes(server))
    .get('/pictures/:name.jpg', async (request, response) => {
      const picture = await photoOf(request.params.name);
      response
        .status(picture ? 200 : 404)
        .type('jpg')
        .set('cache-control', 'max-age=3600')
        .send(picture);
    })
    .use('/pictures', express.static(inRoot('dev/pictures')))
    .get('/outbox', (_, response) =>
      response.json(server.providers.mail.letters().slice(0, 20)),
    )
    .get('/panel', (_, response) =>
      response.sendFile(inRoot('dev/preview/panel/index.html'), ANY_FOLDER),
    )
    .use((_, response) =>
      response.sendFile(inRoot('dev/preview/index.html'), ANY_FOLDER),
    )
    .listen(PORTS.preview, HOST);
  await once(listener, 'listening');
  return async () => listener.close().closeAllConnections();
};
