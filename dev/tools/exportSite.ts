import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { FRAME } from '../artwork/frame';
import { runQuietly } from './processes';

/** Exports an Expo project for the browser, and returns the files of its scripts. */
export async function exportSite(
  project: 'web' | 'dev',
  site: string,
  options: string[] = [],
): Promise<string[]> {
  const output = ['--platform=web', '--no-minify', `--output-dir=${site}`];
  await runQuietly('expo', ['export', ...output, ...options, project]);
  const folder = path.join(site, '_expo/static/js/web');
  const scripts = readdirSync(folder)
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.join(folder, name));
  // esbuild minifies in a second, where Metro would double the time of the export.
  await build({
    entryPoints: scripts,
    outdir: folder,
    allowOverwrite: true,
    minify: true,
    charset: 'utf8',
    legalComments: 'external',
    tsconfigRaw: {},
    logLevel: 'error',
  });
  finishPage(path.join(site, 'index.html'), scripts);
  return scripts;
}

function finishPage(page: string, scripts: string[]): void {
  // The first script names the others, but Expo leaves their names out of the hash in its own.
  const names = scripts.map((script) => path.basename(script)).join();
  const version = createHash('sha256').update(names).digest('hex').slice(0, 8);
  const html = readFileSync(page, 'utf8')
    .replace('<div id="root">', `$&${FRAME}`)
    .replace(/<script src="[^"]+/g, `$&?${version}`);
  writeFileSync(page, html);
}
