import { EventEmitter, once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { originOf } from '@/dev/addresses';
import { LOOPBACK } from '../sandbox';

export interface Exchange {
  method: string;
  url: URL;
  body: Buffer;
  onAnswer(listener: (answer: IncomingMessage) => void): void;
}

const BACKEND = ['firestore', 'auth', 'functions', 'media'] as const;

const isBackend = (url: URL): boolean => BACKEND.map(originOf).includes(url.origin);

/**
 * One browser's network: a proxy that reaches the app and its backend, and no other host.
 * Unlike request interception, it can watch and break Firestore's open streams.
 */
export class Network extends EventEmitter<{ exchange: [Exchange] }> {
  /** Milliseconds added to every request to the backend. */
  delay = 0;
  private isCut = false;
  private readonly underWay = new Set<Writable>();
  private readonly proxy = http
    .createServer((request, client) => this.forward(request, client).catch(() => client.destroy()))
    .on('connect', (request, client) => this.tunnel(request, client).catch(() => client.destroy()));

  /** Returns the proxy's address. */
  async open(): Promise<string> {
    await once(this.proxy.listen(0, LOOPBACK), 'listening');
    return `http://${LOOPBACK}:${(this.proxy.address() as AddressInfo).port}`;
  }

  close(): void {
    this.cut();
    this.proxy.close().closeAllConnections();
  }

  /** Drops the backend. The app's own files still load, as they would from a phone's storage. */
  cut(): void {
    this.isCut = true;
    this.underWay.forEach((client) => client.destroy());
  }

  restore(): void {
    this.isCut = false;
  }

  private admit(url: URL, client: Writable): void {
    if (url.origin === originOf('app')) return;
    if (this.isCut || !isBackend(url)) throw new Error(`${url.origin} is out of reach.`);
    this.underWay.add(client.on('close', () => this.underWay.delete(client)));
  }

  private async forward(request: IncomingMessage, client: ServerResponse): Promise<void> {
    const { method = 'GET', headers } = request;
    const url = new URL(request.url!);
    this.admit(url, client);
    const body = await buffer(request);
    const upstream = http
      .request(url, {
        method,
        headers: { ...headers, 'accept-encoding': 'identity' },
        agent: false,
      })
      .on('error', () => client.destroy())
      .on('response', (answer) => {
        client.writeHead(answer.statusCode!, answer.headers);
        pipeline(answer, client).catch(() => client.destroy());
      });
    client.on('close', () => upstream.destroy());
    this.emit('exchange', { method, url, body, onAnswer: (read) => upstream.on('response', read) });
    if (isBackend(url)) await setTimeout(this.delay);
    upstream.end(body);
  }

  /** Playwright's own requests, such as `route.fetch()`, come this way. */
  private async tunnel(request: IncomingMessage, client: Duplex): Promise<void> {
    const url = new URL(`http://${request.url}`);
    this.admit(url, client);
    client.write('HTTP/1.1 200 OK\r\n\r\n');
    await pipeline(client, connect(Number(url.port), url.hostname), client);
  }
}
