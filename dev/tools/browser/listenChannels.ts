import type { ClientRequest } from 'node:http';

interface Channel {
  /** Its latest request, whose number `RID` the next one must follow. */
  url: URL;
  messagesSent: number;
  targetIds: Set<number>;
}

interface ListenRequest {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

const NEW_CHANNEL_ID = /"c","([^"]+)"/;

const isListenChannel = (url: URL): boolean => url.pathname.endsWith('/Listen/channel');

/** The SDK sends this when its page unloads, its user changes or it is told to go offline. */
export const endsListenChannel = (url: URL): boolean =>
  isListenChannel(url) && url.searchParams.get('TYPE') === 'terminate';

/**
 * The Firestore emulator keeps the listeners of a lost or ended web channel for good, and each
 * scans its whole collection again at every write there. Once the emulator has been told of the end,
 * they cannot even be removed. This follows a browser's channels, to remove their listeners in time.
 */
export class ListenChannels {
  private readonly channels = new Map<string, Channel>();
  private readonly removals: Promise<void>[] = [];

  record(request: ClientRequest, url: URL, body: Buffer): void {
    if (!isListenChannel(url) || body.length === 0) return;
    const form = new URLSearchParams(String(body));
    const id = url.searchParams.get('SID');
    if (id) return this.follow(id, url, form);
    request.on('response', (answer) =>
      answer.once('data', (text) => {
        const newId = NEW_CHANNEL_ID.exec(String(text))?.[1];
        if (newId) this.follow(newId, url, form);
      }),
    );
  }

  /** Also waits for the removals that are already under way. */
  async removeListeners(ids = [...this.channels.keys()]): Promise<void> {
    this.removals.push(...ids.map((id) => this.empty(id)));
    // The emulator may be stopping too.
    await Promise.allSettled(this.removals);
  }

  private async empty(id: string): Promise<void> {
    const channel = this.channels.get(id);
    this.channels.delete(id);
    if (!channel?.targetIds.size) return;
    const { messagesSent, targetIds } = channel;
    const url = new URL(channel.url);
    const database = url.searchParams.get('database');
    const body = new URLSearchParams({ count: `${targetIds.size}`, ofs: `${messagesSent}` });
    [...targetIds].forEach((removeTarget, index) =>
      body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
    );
    url.searchParams.set('SID', id);
    url.searchParams.set('RID', `${Number(url.searchParams.get('RID')) + 1}`);
    await fetch(url, { method: 'POST', body, headers: { Connection: 'close' } });
  }

  private follow(id: string, url: URL, form: URLSearchParams): void {
    const targetIds = this.channels.get(id)?.targetIds ?? new Set();
    for (const [field, value] of form) {
      if (!field.endsWith('___data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(value) as ListenRequest;
      if (addTarget) targetIds.add(addTarget.targetId);
      if (removeTarget) targetIds.delete(removeTarget);
    }
    const messagesSent = Number(form.get('ofs')) + Number(form.get('count'));
    this.channels.set(id, { url, messagesSent, targetIds });
  }
}
