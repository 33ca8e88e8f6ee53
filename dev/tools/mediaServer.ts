import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { originOf } from '@/dev/addresses';
import { ownerOf } from '@/dev/media';
import type { Sandbox } from './sandbox';
import { serve } from './serve';

/** Keeps uploaded pictures and PDFs on this computer's disk, so that a second browser sees them. */
export function startMediaServer(sandbox: Sandbox): Promise<void> {
  const origin = originOf('media');
  const fileBody = express.raw({ type: ['image/jpeg', 'application/pdf'], limit: '10mb' });
  const app = express().use(cors());

  app.post('/media/:ownerId', fileBody, async (request, response) => {
    const extension = request.is('application/pdf') ? 'pdf' : 'jpg';
    const location = `/media/${request.params.ownerId}/${randomUUID()}.${extension}`;
    if (!ownerOf(origin + location)) return response.sendStatus(404);
    if (!Buffer.isBuffer(request.body)) return response.sendStatus(415);
    const file = path.join(sandbox.folder, location);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, request.body);
    return response.status(201).json({ url: origin + location });
  });

  app.delete('/media/:ownerId/:name', async (request, response) => {
    if (!ownerOf(origin + request.path)) return response.sendStatus(404);
    await rm(path.join(sandbox.folder, request.path), { force: true });
    return response.sendStatus(204);
  });

  const folder = path.join(sandbox.folder, 'media');
  app.use('/media', express.static(folder, { immutable: true, maxAge: '1y' }));
  return serve(sandbox, 'media', app);
}
