import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import { exportSite } from './exportSite';
import { ROOT, type Sandbox } from './sandbox';
import { serve } from './serve';

/** What cannot change the build. For node_modules, the lockfile and the patches stand in. */
const NOT_AN_INPUT =
  /(^|\/)\.(?!env)|\.(md|log|rules|tsbuildinfo)$|^(node_modules|sandboxes|dist|android|ios|docs|test|bench|admin|functions|dev\/functions|web\/texts\/..\.json)$/;

function sourceFiles(folder = ''): string[] {
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const name = path.posix.join(folder, entry.name);
    if (NOT_AN_INPUT.test(name)) return [];
    return entry.isDirectory() ? sourceFiles(name) : [name];
  });
}

function hashOfInputs(): string {
  const settings = Object.entries(process.env).filter(([name]) => /^(TILIA|EXPO)_/.test(name));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of sourceFiles()) hash.update(file).update(readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

/** Exports the app's dev entry, unless nothing has changed since, and returns its folder. */
export async function buildWeb(sandbox: Sandbox): Promise<string> {
  const root = path.join(sandbox.folder, 'web');
  const upToDate = path.join(root, `.made-from-${hashOfInputs()}`);
  if (existsSync(upToDate)) return root;
  rmSync(root, { recursive: true, force: true });
  for (const script of await exportSite('dev', root)) {
    writeFileSync(script, gzipSync(readFileSync(script), { level: 9 }));
  }
  writeFileSync(upToDate, '');
  return root;
}

/** Serves a build on the sandbox's app port as a web host would: gzipped, and to be cached. */
export async function serveWebBuild(sandbox: Sandbox, built?: string): Promise<void> {
  const root = built ?? (await buildWeb(sandbox));
  const files = express.static(root, {
    index: false,
    immutable: true,
    maxAge: '1y',
    setHeaders: (response, file) =>
      /-\w+\.js$/.test(file) && response.set('Content-Encoding', 'gzip'),
  });
  const app = express()
    .use(compression())
    .use(files)
    .use((_, response) => response.sendFile('index.html', { root }));
  await serve(sandbox, 'app', app);
}
