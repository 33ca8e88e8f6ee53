import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import express from 'express';
import { runQuietly } from './processes';
import { ROOT, type Sandbox } from './sandbox';
import { serve } from './serve';

/** What the app cannot import. For node_modules, the lockfile and the patches stand in. */
const NO_PART_OF_THE_APP =
  /(^|\/)\.(?!env)|\.(md|log|rules|tsbuildinfo)$|^(node_modules|sandboxes|dist|android|ios|docs|test|bench|admin|functions|dev\/(tools|functions))$/;

function sourceFiles(folder = ''): string[] {
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const name = path.posix.join(folder, entry.name);
    if (NO_PART_OF_THE_APP.test(name)) return [];
    return entry.isDirectory() ? sourceFiles(name) : [name];
  });
}

function hashOfInputs(): string {
  const settings = Object.entries(process.env).filter(([name]) => /^(TILIA|EXPO)_/.test(name));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of sourceFiles()) hash.update(file).update(readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

/** A third of the bundle, which each test's browser parses anew. Names stay, for stack traces. */
async function removeWhitespace(root: string): Promise<void> {
  await build({
    absWorkingDir: root,
    entryPoints: ['./**/*.js'],
    outbase: '.',
    outdir: '.',
    allowOverwrite: true,
    minifyWhitespace: true,
    tsconfigRaw: {},
    logLevel: 'error',
  });
}

/** Serves the app's dev entry on the sandbox's app port. It is exported anew only after a change. */
export async function serveWebBuild(sandbox: Sandbox): Promise<void> {
  const root = path.join(sandbox.folder, 'web');
  const app = express()
    .use(express.static(root, { index: false, immutable: true, maxAge: '1y' }))
    .use((_request, response) => response.sendFile('index.html', { root }));
  await serve(sandbox, 'app', app);

  const upToDate = path.join(root, `.built-from-${hashOfInputs()}`);
  if (existsSync(upToDate)) return;
  rmSync(root, { recursive: true, force: true });
  await runQuietly('expo', [
    'export',
    '--no-minify',
    '--platform=web',
    `--output-dir=${root}`,
    'dev',
  ]);
  await removeWhitespace(root);
  writeFileSync(upToDate, '');
}
