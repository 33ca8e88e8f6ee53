import path from 'node:path';
import express from 'express';
import { runQuietly } from './processes';
import type { Sandbox } from './sandbox';
import { serve } from './serve';

/** Exports the app through its dev entry, and serves the result on the sandbox's app port. */
export async function serveWebBuild(sandbox: Sandbox): Promise<void> {
  const root = path.join(sandbox.folder, 'web');
  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  await serve(sandbox, 'app', app);
  await runQuietly('expo', [
    'export',
    '--no-minify',
    '--platform',
    'web',
    '--output-dir',
    root,
    'dev',
  ]);
}
