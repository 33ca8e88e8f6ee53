import { dequal } from 'dequal';
import { createStore } from 'zustand';
import { SECOND } from '@/domain/durations';
import { sendIdAfter } from '@/domain/sendIds';
import type { BrowserTabs } from '@/lib/device/types';
import { inBackground, showFailure } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { services } from '@/lib/services';
import { picturesFolder, refuseAsStorageFull, type Draft, type Writing } from './draft';
import { accountFolder, readStored, writeStored } from './storedJson';

const TYPING_PAUSE = SECOND / 2;
/** The most typing that a crash can cost someone who never pauses. */
const LONGEST_UNSAVED = 5 * SECOND;

export interface DraftsState<Content> {
  /** Oldest first. */
  drafts: Draft<Content>[];
  /** The last try to send got no answer. */
  stalled: boolean;
  /** A submitted draft that its author has opened again. It is not sent meanwhile. */
  reopenedId?: string;
}

/** What one tab of a browser tells the others. Without a draft, it is gone. */
interface DraftChange<Content> {
  userId: string;
  id: string;
  draft: Draft<Content> | undefined;
}

/** One person's drafts of one kind, in memory and in one file. */
export class DraftStore<Content> {
  readonly store = createStore<DraftsState<Content>>(() => ({ drafts: [], stalled: false }));
  protected userId: string | null = null;
  private unsaved: { since: number; timer: ReturnType<typeof setTimeout> } | undefined;

  constructor(private readonly name: string) {}

  /** Switches to that person's drafts, or to nobody's. The others stay on disk. */
  open(userId: string | null): void {
    this.saveTyping();
    this.userId = userId;
    const drafts = (userId && readStored<Draft<Content>[]>(this.fileOf(userId))) || [];
    this.store.setState({ drafts, stalled: false }, true);
  }

  /** Tabs exchange single drafts rather than the file, so that none overwrites another's. */
  follow(tabs: BrowserTabs, onChange?: () => void): void {
    tabs.listen<DraftChange<Content>>(`drafts/${this.name}`, ({ userId, id, draft }) => {
      if (userId !== this.userId) return;
      this.put(id, draft);
      // The other tab may have written the file before it heard of this one's last change.
      this.saveAfterPause();
      onChange?.();
    });
  }

  find(id: string): Draft<Content> | undefined {
    return this.store.getState().drafts.find((draft) => draft.id === id);
  }

  /** What stands in a field: the reopened draft, or the unfinished one that was touched last. */
  beingTyped(belongs: (content: Content) => boolean): Draft<Content> | undefined {
    const { drafts, reopenedId } = this.store.getState();
    const own = drafts
      .filter(({ content }) => belongs(content))
      .sort((one, other) => one.savedAt - other.savedAt);
    return (
      own.find(({ id }) => id === reopenedId) ?? own.findLast(({ state }) => state === 'unfinished')
    );
  }

  /** Further letters reach the disk after a pause, since writing a file blocks a phone's screen. */
  async keepUnfinished(writing: Writing<Content>): Promise<void> {
    const before = this.find(writing.id);
    this.add(writing, 'unfinished');
    const isTyping =
      before?.state === 'unfinished' &&
      dequal([before.pictures, before.documents], [writing.pictures, writing.documents]);
    if (isTyping) this.saveAfterPause();
    else await this.save().catch(refuseAsStorageFull);
  }

  /** Writes at once what is waiting for a pause. */
  saveTyping = (): void => {
    if (this.unsaved) this.save().catch(refuseAsStorageFull).catch(showFailure);
  };

  discard(id: string): void {
    if (this.find(id)) this.remove(id).catch(refuseAsStorageFull).catch(showFailure);
  }

  /** In memory only. Each version of a draft has a send id of its own. */
  protected add(writing: Writing<Content>, state: Draft<Content>['state']): Draft<Content> {
    const sendId = sendIdAfter(this.find(writing.id)?.sendId ?? newId());
    const draft = { ...writing, state, sendId, refusal: null, savedAt: Date.now() };
    this.hold(writing.id, draft);
    return draft;
  }

  protected change(id: string, changes: Partial<Draft<Content>>): void {
    const draft = this.find(id);
    if (!draft) return;
    this.hold(id, { ...draft, ...changes });
    inBackground(this.save());
  }

  protected async remove(id: string): Promise<void> {
    const { userId } = this;
    this.hold(id, undefined);
    await this.save();
    // Only now: a draft that is still on disk is sent again after a restart, and needs them.
    if (userId) await services().device.files.remove(picturesFolder(userId, id));
  }

  protected hold(id: string, draft: Draft<Content> | undefined): void {
    const { userId } = this;
    if (!userId) return;
    services().device.tabs?.tell(`drafts/${this.name}`, { userId, id, draft });
    this.put(id, draft);
  }

  private put(id: string, draft: Draft<Content> | undefined): void {
    const byId = new Map(this.store.getState().drafts.map((one) => [one.id, one]));
    if (draft) byId.set(id, draft);
    else byId.delete(id);
    this.store.setState({ drafts: [...byId.values()] });
  }

  protected async save(): Promise<void> {
    clearTimeout(this.unsaved?.timer);
    this.unsaved = undefined;
    if (!this.userId) return;
    const file = this.fileOf(this.userId);
    const { drafts } = this.store.getState();
    // Removing a file works even on a full disk.
    await (drafts.length > 0 ? writeStored(file, drafts) : services().device.files.remove(file));
  }

  private saveAfterPause(): void {
    clearTimeout(this.unsaved?.timer);
    const since = this.unsaved?.since ?? Date.now();
    const wait = Math.min(TYPING_PAUSE, since + LONGEST_UNSAVED - Date.now());
    this.unsaved = { since, timer: setTimeout(this.saveTyping, wait) };
  }

  private fileOf(userId: string): string {
    return `${accountFolder(userId)}/drafts/${this.name}.json`;
  }
}
