import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import http2, { type IncomingHttpHeaders, type ServerHttp2Stream } from 'node:http2';
import net, { type Socket } from 'node:net';
import { unescape } from 'node:querystring';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { requireFreePorts } from '../prerequisites';
import { LOOPBACK, type Sandbox } from '../sandbox';
import { Turns } from './turns';

/** How every HTTP/2 connection starts. */
const HTTP2_PREFACE = 'PRI';
const GRPC_WRITE = /\/(Commit|BatchWrite)$/;

/** A proxy before the Firestore emulator, in which the app's and the server's requests take turns. */
class Gate {
  private readonly turns = new Turns();
  private readonly web = http.createServer({ keepAliveTimeout: 0 }, (request, client) =>
    this.forwardWeb(request, client).catch(() => client.destroy()),
  );
  private readonly grpc = http2.createServer().on('session', (session) => {
    const emulator = http2.connect(this.emulator).on('error', () => session.destroy());
    session.on('close', () => emulator.close());
    session.on('stream', (client, headers) =>
      this.forwardGrpc(emulator, client, headers).catch(() => client.destroy()),
    );
  });

  constructor(private readonly emulator: string) {}

  accept = (socket: Socket): void => {
    socket.on('error', () => socket.destroy());
    socket.once('data', (start) => {
      socket.pause().unshift(start);
      if (String(start).startsWith(HTTP2_PREFACE)) this.grpc.emit('connection', socket);
      else this.web.emit('connection', socket.resume());
    });
  };

  private async forwardWeb(request: IncomingMessage, client: ServerResponse): Promise<void> {
    const { method, headers } = request;
    const url = new URL(this.emulator + request.url);
    const body = await buffer(request);
    const kind = url.pathname.endsWith('/Write/channel') ? 'write' : 'listen';
    // The emulator answers a web channel's request only once it has told the listeners.
    await this.turns.take(kind, unescape(String(body)), async () => {
      // A connection each, since the emulator closes used ones without notice.
      const upstream = http.request(url, { method, headers, agent: false }).end(body);
      upstream.on('error', () => client.destroy());
      const [answer] = (await once(upstream, 'response')) as [IncomingMessage];
      client.writeHead(answer.statusCode!, answer.headers);
      pipeline(answer, client).catch(() => upstream.destroy());
    });
  }

  /** Only calls with one request. The server has no listeners. */
  private async forwardGrpc(
    emulator: http2.ClientHttp2Session,
    client: ServerHttp2Stream,
    headers: IncomingHttpHeaders,
  ): Promise<void> {
    const body = await buffer(client.on('error', () => {}));
    const send = async (): Promise<void> => {
      const upstream = emulator.request(headers).end(body);
      let trailers: IncomingHttpHeaders | undefined;
      upstream.on('trailers', (received) => (trailers = received));
      const [[head], answer] = await Promise.all([once(upstream, 'response'), buffer(upstream)]);
      // A refusal has its status in the head, and nothing after it.
      if (!trailers) return client.respond(head, { endStream: true });
      client.respond(head, { waitForTrailers: true });
      client.once('wantTrailers', () => client.sendTrailers(trailers!)).end(answer);
    };
    const writes = GRPC_WRITE.test(headers[':path']!);
    await (writes ? this.turns.take('write', body.toString('latin1'), send) : send());
  }
}

/** Takes Firestore's port. Returns the sandbox for the emulators, whose Firestore is behind the gate. */
export async function openGate(sandbox: Sandbox): Promise<Sandbox> {
  const { ports } = sandbox;
  await requireFreePorts(sandbox, ['firestore']);
  const { accept } = new Gate(`http://${LOOPBACK}:${ports.behindGate}`);
  await once(
    net.createServer({ noDelay: true }, accept).listen(ports.firestore, LOOPBACK),
    'listening',
  );
  return { ...sandbox, ports: { ...ports, firestore: ports.behindGate } };
}
