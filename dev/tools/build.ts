import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { exportSite } from './exportSite';
import { runQuietly } from './processes';
import { ROOT } from './sandbox';
import { Problem, runScript } from './script';
import { serverBundle } from './serverBundle';

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string; assets: { path: string }[] }>;
}

/** With a language and Firebase's Auth and Functions, that makes 520 kB before the first post. */
const MAX_FIRST_SCRIPT_KB = 436;
/** A phone's bytecode and assets together. */
const MAX_APP_MB = 6.2;

const NEVER_SHIPPED = /^(dev|test|bench)\//;

const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8'));

function bytesOf(files: string[]): number {
  return [...new Set(files)].reduce((sum, file) => sum + statSync(file).size, 0);
}

const megabytes = (files: string[]): string => `${(bytesOf(files) / 1e6).toFixed(2)} MB`;

function gzippedKilobytes(files: string[]): number {
  const sizes = files.map((file) => gzipSync(readFileSync(file), { level: 9 }).length);
  return Math.round(sizes.reduce((sum, size) => sum + size, 0) / 1000);
}

function sourcesOf(bundle: string, project = ''): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  // Metro names a source /lib/x.ts, from its project's folder, and esbuild ../../lib/x.ts.
  return sources.map((source) =>
    source.startsWith('/')
      ? path.posix.join(project, source.slice(1))
      : path.relative(ROOT, path.join(path.dirname(bundle), source)),
  );
}

function requireOnlyShippedCode(sources: string[], entry: string): void {
  if (!sources.includes(entry)) throw new Problem(`The source map lacks ${entry}.`);
  const strays = sources.filter((file) => NEVER_SHIPPED.test(file));
  if (strays.length > 0) throw new Problem(`${entry} must not bring ${strays.join(', ')}.`);
}

async function buildServer(): Promise<void> {
  const entry = 'functions/src/index.ts';
  const bundle = path.join(ROOT, 'functions/dist/index.js');
  await build(serverBundle(entry, bundle));
  requireOnlyShippedCode(sourcesOf(bundle), entry);
  console.log(`server: ${megabytes([bundle])}`);
}

async function buildApp(): Promise<void> {
  await runQuietly('expo', ['export', '--platform=android', '--platform=ios', '--source-maps']);
  const exported = (file: string) => path.join(ROOT, 'dist', file);
  const { fileMetadata } = readJson<ExportMetadata>(exported('metadata.json'));
  for (const [platform, files] of Object.entries(fileMetadata)) {
    const bundle = exported(files.bundle);
    const assets = files.assets.map((asset) => exported(asset.path));
    requireOnlyShippedCode(sourcesOf(bundle), 'index.ts');
    const parts = `${megabytes([bundle])} of bytecode, ${megabytes(assets)} of assets`;
    console.log(`${platform}: ${megabytes([bundle, ...assets])} (${parts})`);
    if (bytesOf([bundle, ...assets]) > MAX_APP_MB * 1e6) {
      throw new Problem(`The app for ${platform} must not exceed ${MAX_APP_MB} MB.`);
    }
  }
}

async function buildBrowser(): Promise<void> {
  // Expo looks for this file only in web/.
  const settings = path.join(ROOT, '.env.local');
  if (existsSync(settings)) process.loadEnvFile(settings);
  const site = path.join(ROOT, 'dist/web');
  const scripts = await exportSite('web', site, ['--source-maps']);
  const bundles = readdirSync(site, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.js.map'))
    .map((name) => path.join(site, name.replace(/\.map$/, '')));
  requireOnlyShippedCode(
    bundles.flatMap((bundle) => sourcesOf(bundle, 'web')),
    'web/index.ts',
  );
  for (const bundle of bundles) rmSync(`${bundle}.map`);

  const page = readFileSync(path.join(site, 'index.html'), 'utf8');
  const first = scripts.filter((script) => page.includes(path.basename(script)));
  const size = gzippedKilobytes(first);
  console.log(
    `browser: ${size} kB gzipped at the start, of ${gzippedKilobytes(scripts)}, in dist/web`,
  );
  if (size > MAX_FIRST_SCRIPT_KB) {
    throw new Problem(
      `The first script is over ${MAX_FIRST_SCRIPT_KB} kB: see docs/architecture.md.`,
    );
  }
}

/** In this order, since the phones' export empties dist/. */
const PARTS = { server: buildServer, app: buildApp, browser: buildBrowser };

runScript(async ([only]) => {
  const chosen = Object.entries(PARTS).filter(([name]) => !only || name === only);
  if (chosen.length === 0) throw new Problem('Build "server", "app" or "browser".');
  for (const [, buildPart] of chosen) await buildPart();
});
