import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { originOf } from '@/dev/addresses';
import { TIME_ZONE } from '@/domain/deployment';
import { Network } from './network';

const networks = new WeakMap<BrowserContext, Network>();

/** A browser the size of a phone, with storage and a network of its own. */
export async function openPhone(browser: Browser, options?: BrowserContextOptions): Promise<Page> {
  const network = new Network();
  const context = await browser.newContext({
    baseURL: originOf('app'),
    proxy: { server: await network.open(), bypass: '<-loopback>' },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
    ...options,
  });
  networks.set(context, network);
  context.on('close', () => void network.close());
  return context.newPage();
}

export function networkOf(page: Page): Network {
  const network = networks.get(page.context());
  if (!network) throw new Error('This page was not opened with openPhone.');
  return network;
}
