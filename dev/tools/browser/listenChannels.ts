import type { Exchange } from './network';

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

/**
 * The Firestore emulator keeps a closed page's listeners for good, and runs their queries again at
 * each write. This follows a page's web channels, so that its listeners can be removed for it.
 */
export class ListenChannels {
  private readonly channels = new Map<string, Channel>();

  record({ url, body, onAnswer }: Exchange): void {
    if (!url.pathname.endsWith('/Listen/channel') || body.length === 0) return;
    onAnswer((answer) =>
      answer.once('data', (text) => {
        const id = url.searchParams.get('SID') ?? NEW_CHANNEL_ID.exec(String(text))?.[1];
        if (id) this.follow(id, url, new URLSearchParams(String(body)));
      }),
    );
  }

  async removeListeners(): Promise<void> {
    const requests = [...this.channels].map(([id, { url, messagesSent, targetIds }]) => {
      const database = url.searchParams.get('database');
      const body = new URLSearchParams({ count: `${targetIds.size}`, ofs: `${messagesSent}` });
      [...targetIds].forEach((removeTarget, index) =>
        body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
      );
      url.searchParams.set('SID', id);
      url.searchParams.set('RID', `${Number(url.searchParams.get('RID')) + 1}`);
      return fetch(url, { method: 'POST', body, headers: { Connection: 'close' } });
    });
    // The emulator may be stopping too.
    await Promise.allSettled(requests);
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
