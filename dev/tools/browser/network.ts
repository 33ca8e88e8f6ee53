import { EventEmitter, once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex, Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { originOf } from '@/dev/addresses';
import { LOOPBACK } from '../sandbox';
import { endsListenChannel, ListenChannels } from './listenChannels';

export interface Exchange {
  method: string;
  url: URL;
  body: Buffer;
  /** The answer's body, as it reaches the browser. */
  onAnswer(listener: (answer: Readable) => void): void;
  /** The answer is complete, or the browser no longer waits for it. */
  ended: Promise<void>;
}

/** A slow connection, for the app's files and the backend alike. */
export interface Link {
  /** Milliseconds of a round trip that sends so many bytes. */
  roundTrip(bytes: number): number;
  carry(answer: Readable): Readable;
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
  link?: Link;
  private isCut = false;
  private readonly underWay = new Set<Writable>();
  private readonly channels = new ListenChannels();
  private readonly proxy = http
    .createServer((request, client) => this.forward(request, client).catch(() => client.destroy()))
    .on('connect', (request, client) => this.tunnel(request, client).catch(() => client.destroy()));

  /** Returns the proxy's address. */
  async open(): Promise<string> {
    await once(this.proxy.listen(0, LOOPBACK), 'listening');
    return `http://${LOOPBACK}:${(this.proxy.address() as AddressInfo).port}`;
  }

  close(): Promise<void> {
    this.proxy.close().closeAllConnections();
    return this.reset();
  }

  /** Ends all that closed pages have left behind. */
  reset(): Promise<void> {
    this.cut();
    this.restore();
    return this.channels.removeListeners();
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
    if (endsListenChannel(url)) {
      client.end();
      return this.channels.removeListeners(url.searchParams.getAll('SID'));
    }
    const ended = new Promise<void>((resolve) => client.on('close', resolve));
    const body = await buffer(request);
    const readers: ((answer: Readable) => void)[] = [];
    // Firestore's answers are read on their way, so they must not be compressed.
    if (url.origin === originOf('firestore')) headers['accept-encoding'] = 'identity';
    const upstream = http
      .request(url, { method, headers, agent: false })
      .on('error', () => client.destroy())
      .on('response', (response) => {
        const answer = this.link?.carry(response) ?? response;
        client.writeHead(response.statusCode!, response.headers);
        pipeline(answer, client).catch(() => client.destroy());
        readers.forEach((read) => read(answer));
        // Not sooner, so that a request which was recorded has arrived.
        void ended.then(() => upstream.destroy());
      });
    this.emit('exchange', { method, url, body, ended, onAnswer: (read) => readers.push(read) });
    await this.hold(url, body);
    if (client.destroyed) return void upstream.destroy();
    this.channels.record(upstream, url, body);
    upstream.end(body);
  }

  /** Looks again now and then, so that ending a delay frees the requests that it holds. */
  private async hold(url: URL, body: Buffer): Promise<void> {
    const arrivesAt = Date.now() + (this.link?.roundTrip(body.length) ?? 0);
    const timeLeft = (): number => arrivesAt + (isBackend(url) ? this.delay : 0) - Date.now();
    while (timeLeft() > 0) await setTimeout(Math.min(timeLeft(), 50));
  }

  /** Playwright's own requests, such as `route.fetch()`, come this way. */
  private async tunnel(request: IncomingMessage, client: Duplex): Promise<void> {
    const url = new URL(`http://${request.url}`);
    this.admit(url, client);
    client.write('HTTP/1.1 200 OK\r\n\r\n');
    await pipeline(client, connect(Number(url.port), url.hostname), client);
  }
}
