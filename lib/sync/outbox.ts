import type { PostDocument } from '@/domain/documents';
import { backOff, MINUTE, SECOND } from '@/domain/durations';
import type { RefusalCode } from '@/domain/refusal';
import { useNetwork } from '@/lib/device/network';
import type { BrowserTabs } from '@/lib/device/types';
import { asRefusal, inBackground, showNotSent } from '@/lib/failures';
import { i18n } from '@/lib/i18n';
import { services } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';
import {
  refuseAsStorageFull,
  uploaded,
  type Draft,
  type DraftPicture,
  type Writing,
} from './draft';
import { DraftStore } from './draftStore';

/** Hands a draft to the server. Repeating it must change nothing. */
export type Deliver<Content> = (
  draft: Draft<Content>,
  pictureUrls: string[],
  documents: PostDocument[],
) => Promise<unknown>;

/** Transient refusals, which are retried. An expired token that could not be renewed looks like `notSignedIn`. */
const PASSING: RefusalCode[] = ['offline', 'busy', 'notSignedIn'];

/** Stores what a person wrote before anything is sent, and sends it in order, exactly once. */
export class Outbox<Content> extends DraftStore<Content> {
  private isSending = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private uploadFailures = 0;
  private uploadTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    name: string,
    private readonly deliver: Deliver<Content>,
  ) {
    super(name);
  }

  override open(userId: string | null): void {
    super.open(userId);
    this.send();
  }

  override follow(tabs: BrowserTabs): void {
    super.follow(tabs, this.sendNext);
  }

  /** Settles once the draft is on disk; sending goes on by itself. */
  async submit(writing: Writing<Content>): Promise<void> {
    const draft = this.add(writing, 'waiting');
    this.store.setState({ reopenedId: undefined });
    await this.save().catch(() => {
      // It stays in memory, so that nothing typed is lost, but only what is on disk is sent.
      if (this.find(draft.id) === draft) this.hold(draft.id, { ...draft, state: 'unfinished' });
      refuseAsStorageFull();
    });
    this.sendNext();
  }

  retry(id: string): void {
    this.change(id, { state: 'waiting', refusal: null });
    this.store.setState({ stalled: false });
    this.sendNext();
  }

  /** Holds a submitted draft back while its author looks at it, until `putBack`. */
  reopen(id: string): void {
    const draft = this.find(id);
    if (draft && draft.state !== 'unfinished') this.setReopened(id);
  }

  /** The reopened draft has its place in the queue again, unless it was changed. */
  putBack = (): void => this.setReopened(undefined);

  /** Tries all that waits now, also the drafts whose pictures the media store did not take. */
  send = (): void => {
    clearTimeout(this.uploadTimer);
    for (const { id, state, refusal } of this.store.getState().drafts) {
      if (state === 'waiting' && refusal) this.change(id, { refusal: null });
    }
    this.sendNext();
  };

  private setReopened(reopenedId: string | undefined): void {
    const formerId = this.store.getState().reopenedId;
    if (formerId === reopenedId) return;
    this.store.setState({ reopenedId });
    const wasChanged = formerId && this.find(formerId)?.state === 'unfinished';
    if (wasChanged) showToast(i18n.t('drafts.changedNotSent'));
    this.sendNext();
  }

  private sendNext = (): void => {
    clearTimeout(this.timer);
    const { userId } = this;
    const next = this.store.getState().drafts.find((draft) => this.isDue(draft));
    if (!userId || !next || this.isSending || !useNetwork.getState().online) return;
    if (useSession.getState().needsUpdate) return;
    if (services().device.tabs?.isLeading() === false) return;

    this.isSending = true;
    void this.tryToSend(next, userId).then((outcome) => {
      const stalled = outcome === 'unanswered';
      this.isSending = false;
      this.store.setState({ stalled });
      this.failures = stalled ? this.failures + 1 : 0;
      if (!stalled) return this.sendNext();
      this.timer = setTimeout(this.sendNext, backOff(this.failures, SECOND, 20 * SECOND));
    });
  };

  private isDue({ id, state, refusal }: Draft<Content>): boolean {
    return state === 'waiting' && !refusal && id !== this.store.getState().reopenedId;
  }

  private async tryToSend(
    draft: Draft<Content>,
    userId: string,
  ): Promise<'settled' | 'unanswered'> {
    // Its author may reopen or discard it, or sign out, while it is on its way.
    const isCurrent = (): boolean =>
      this.find(draft.id)?.sendId === draft.sendId && this.isDue(draft);
    // Each URL is saved at once, so that another try does not upload that file again.
    const uploadAll = async <File extends DraftPicture>(
      field: 'pictures' | 'documents',
      files: File[],
    ) => {
      const done: (File & { url: string })[] = [];
      for (const file of files) {
        if (isCurrent()) done.push(await uploaded(file, userId));
        if (isCurrent()) this.change(draft.id, { [field]: [...done, ...files.slice(done.length)] });
      }
      return done;
    };
    try {
      const pictures = await uploadAll('pictures', draft.pictures);
      const documents = await uploadAll('documents', draft.documents ?? []);
      if (!isCurrent()) return 'settled';
      if (pictures.length + documents.length > 0) this.uploadFailures = 0;
      await this.deliver(
        draft,
        pictures.map(({ url }) => url),
        documents.map(({ url, name, size }) => ({ url, name, size })),
      );
      if (isCurrent()) inBackground(this.remove(draft.id));
    } catch (error) {
      const { code } = asRefusal(error);
      if (PASSING.includes(code)) return 'unanswered';
      if (!isCurrent()) return 'settled';
      if (code === 'uploadFailed') this.waitForMediaStore(draft.id);
      else this.refuse(draft.id, code);
    }
    return 'settled';
  }

  /** The drafts behind it go ahead meanwhile, so that a store that is down holds up no text. */
  private waitForMediaStore(id: string): void {
    this.change(id, { refusal: 'uploadFailed' });
    clearTimeout(this.uploadTimer);
    this.uploadTimer = setTimeout(this.send, backOff(this.uploadFailures, 5 * SECOND, 5 * MINUTE));
    this.uploadFailures += 1;
  }

  /** Says so too: by now its author may be on another screen, or the draft's own may be gone. */
  private refuse(id: string, refusal: RefusalCode): void {
    this.change(id, { state: 'refused', refusal });
    showNotSent(refusal);
  }
}
