import { readdirSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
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
  return scripts;
}
