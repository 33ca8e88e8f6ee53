import { createStore } from 'zustand';
import { backOff, SECOND } from '@/domain/durations';
import type { RefusalCode } from '@/domain/refusal';
import { sendIdAfter } from '@/domain/sendIds';
import { useNetwork } from '@/lib/device/network';
import { asRefusal, inBackground, showFailure, showNotSent } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { uploadPicture } from '@/lib/media';
import { services } from '@/lib/services';
import { picturesFolder, pictureUri, refuseAsStorageFull, type Draft, type Writing } from './draft';
import { accountFolder, readStored, writeStored } from './storedJson';

/** Hands a draft to the server. Repeating it must change nothing. */
export type Deliver<Content> = (draft: Draft<Content>, pictureUrls: string[]) => Promise<unknown>;

export interface OutboxState<Content> {
  /** Oldest first. */
  drafts: Draft<Content>[];
  /** The last try got no answer. */
  stalled: boolean;
}

/** What passes by itself. An expired token that could not be renewed looks like `notSignedIn`. */
const PASSING: RefusalCode[] = ['offline', 'busy', 'notSignedIn'];

/** Stores what a person wrote before anything is sent, and sends it in order, exactly once. */
export class Outbox<Content> {
  readonly store = createStore<OutboxState<Content>>(() => ({ drafts: [], stalled: false }));
  private userId: string | null = null;
  private isSending = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly name: string,
    private readonly deliver: Deliver<Content>,
    /** Completes what an earlier release has stored. */
    private readonly complete = (stored: Content): Content => stored,
  ) {}

  /** Switches to that person's drafts, or to nobody's. The others stay on disk. */
  open(userId: string | null): void {
    this.userId = userId;
    const stored = (userId && readStored<Draft<Content>[]>(this.fileOf(userId))) || [];
    const drafts = stored.map((draft) => ({ ...draft, content: this.complete(draft.content) }));
    this.store.setState({ drafts, stalled: false });
    this.send();
  }

  find(id: string): Draft<Content> | undefined {
    return this.store.getState().drafts.find((draft) => draft.id === id);
  }

  /** What stands in a field: of the unfinished drafts that belong there, the one touched last. */
  beingTyped(belongs: (content: Content) => boolean): Draft<Content> | undefined {
    return this.store
      .getState()
      .drafts.filter(({ state, content }) => state === 'unfinished' && belongs(content))
      .sort((one, other) => one.savedAt - other.savedAt)
      .at(-1);
  }

  keepUnfinished(writing: Writing<Content>): Promise<void> {
    return this.add(writing, 'unfinished');
  }

  /** Settles once the draft is on disk; sending goes on by itself. */
  async submit(writing: Writing<Content>): Promise<void> {
    await this.add(writing, 'waiting');
    this.send();
  }

  retry(id: string): void {
    this.change(id, { state: 'waiting', refusal: null });
    this.send();
  }

  discard(id: string): void {
    this.remove(id).catch(refuseAsStorageFull).catch(showFailure);
  }

  send = (): void => {
    clearTimeout(this.timer);
    const { userId } = this;
    const next = this.store.getState().drafts.find(({ state }) => state === 'waiting');
    if (!userId || !next || this.isSending || !useNetwork.getState().online) return;

    this.isSending = true;
    void this.tryToSend(next, userId).then((outcome) => {
      const stalled = outcome === 'unanswered';
      this.isSending = false;
      this.store.setState({ stalled });
      this.failures = stalled ? this.failures + 1 : 0;
      if (stalled) this.timer = setTimeout(this.send, backOff(this.failures, SECOND, 20 * SECOND));
      else this.send();
    });
  };

  private async tryToSend(
    draft: Draft<Content>,
    userId: string,
  ): Promise<'settled' | 'unanswered'> {
    // Its author may reopen or discard it, or sign out, while it is on its way.
    const isCurrent = (): boolean => this.find(draft.id)?.sendId === draft.sendId;
    try {
      const pictures = [...draft.pictures];
      const urls: string[] = [];
      for (const [index, picture] of draft.pictures.entries()) {
        const url = picture.url ?? (await uploadPicture(pictureUri(picture), userId));
        if (!isCurrent()) return 'settled';
        urls.push(url);
        pictures[index] = { ...picture, url };
        this.change(draft.id, { pictures: [...pictures] });
      }
      await this.deliver(draft, urls);
      if (isCurrent()) inBackground(this.remove(draft.id));
    } catch (error) {
      const { code } = asRefusal(error);
      if (PASSING.includes(code)) return 'unanswered';
      if (isCurrent()) this.refuse(draft.id, code);
    }
    return 'settled';
  }

  /** Says so too: by now its author may be on another screen, or the draft's own may be gone. */
  private refuse(id: string, refusal: RefusalCode): void {
    this.change(id, { state: 'refused', refusal });
    showNotSent(refusal);
  }

  private async add(writing: Writing<Content>, state: Draft<Content>['state']): Promise<void> {
    const sendId = sendIdAfter(this.find(writing.id)?.sendId ?? newId());
    const draft = { ...writing, state, sendId, refusal: null, savedAt: Date.now() };
    await this.replace(writing.id, draft).catch(() => {
      // It stays in memory, so that nothing typed is lost, but only what is on disk is sent.
      if (this.find(writing.id) === draft) this.hold(writing.id, { ...draft, state: 'unfinished' });
      refuseAsStorageFull();
    });
  }

  private async remove(id: string): Promise<void> {
    const { userId } = this;
    await this.replace(id, undefined);
    // Only now: a draft that is still on disk is sent again after a restart, and needs them.
    if (userId) await services().device.files.remove(picturesFolder(userId, id));
  }

  private change(id: string, changes: Partial<Draft<Content>>): void {
    const draft = this.find(id);
    if (draft) inBackground(this.replace(id, { ...draft, ...changes }));
  }

  private async replace(id: string, draft: Draft<Content> | undefined): Promise<void> {
    if (!this.userId) return;
    this.hold(id, draft);
    const file = this.fileOf(this.userId);
    const { drafts } = this.store.getState();
    // Removing a file works even on a full disk.
    await (drafts.length > 0 ? writeStored(file, drafts) : services().device.files.remove(file));
  }

  private hold(id: string, draft: Draft<Content> | undefined): void {
    const byId = new Map(this.store.getState().drafts.map((one) => [one.id, one]));
    if (draft) byId.set(id, draft);
    else byId.delete(id);
    this.store.setState({ drafts: [...byId.values()] });
  }

  private fileOf(userId: string): string {
    return `${accountFolder(userId)}/drafts/${this.name}.json`;
  }
}
