import { cpSync } from 'node:fs';
import path from 'node:path';
import { context, type BuildOptions } from 'esbuild';
import { dependencies } from '@/functions/package.json';
import { ROOT, type Sandbox } from './sandbox';
import { Problem } from './script';

/**
 * A deployment installs only what functions/package.json lists, so all else is inlined. The libraries
 * that read files are listed there, since every cold start would otherwise parse them.
 */
export function serverBundle(entry: string, outfile: string): BuildOptions {
  return {
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    tsconfig: 'tsconfig.json',
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
    sourcesContent: false,
    logLevel: 'warning',
  };
}

/** The Functions emulator reloads by itself when a watched bundle changes. */
export async function bundleDevServer(sandbox: Sandbox, { watch = false } = {}): Promise<void> {
  const folder = path.join(sandbox.folder, 'functions');
  cpSync(path.join(ROOT, 'dev/functions/package.json'), path.join(folder, 'package.json'));
  const bundler = await context(
    serverBundle('dev/functions/index.ts', path.join(folder, 'index.js')),
  );
  await bundler.rebuild().catch(() => {
    throw new Problem('The server does not compile.');
  });
  await (watch ? bundler.watch() : bundler.dispose());
}
