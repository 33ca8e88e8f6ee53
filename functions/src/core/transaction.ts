import { setTimeout as pause } from 'node:timers/promises';
import {
  FieldValue,
  getFirestore,
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type PartialWithFieldValue,
  type Precondition,
  type Query,
  type QueryDocumentSnapshot,
  type UpdateData,
} from 'firebase-admin/firestore';
import { backOff, SECOND } from '@/domain/durations';
import { Refusal } from '@/domain/refusal';
import { WITH_CHANGE_TIME } from './collections';
import { emptyOutdatedCaches, type Write } from './pageCache';
import { updateSearchCopies } from './searchEntries';

/** Of a union, such as `Post`, the fields of any one member. */
type Changes<Data> = Data extends unknown ? UpdateData<Data> : never;

/**
 * Reads without locking, and commits on condition that each document it both read and writes is
 * unchanged. A decision that rests on a document must therefore write to it, or `touch` it.
 */
export class Transaction {
  private readonly batch = getFirestore().batch();
  /** By path: the document as it was first read. */
  private readonly reads = new Map<string, DocumentSnapshot<unknown>>();
  /** By path: what `get` has asked for, so that a document is fetched and billed once. */
  private readonly fetches = new Map<string, Promise<DocumentSnapshot>>();
  private nextRequest?: { refs: DocumentReference[]; answer: Promise<DocumentSnapshot[]> };
  private readonly writes: Write[] = [];
  private readonly seen = new Set<string>();
  private readonly gathered = new Map<string, { items: unknown[]; finish: () => unknown }>();

  async get<Data>(ref: DocumentReference<Data>): Promise<Data | undefined> {
    const fetch = this.fetches.get(ref.path) ?? this.fetch(ref as DocumentReference);
    this.fetches.set(ref.path, fetch);
    return (await fetch).data() as Data | undefined;
  }

  getAll<Data>(refs: DocumentReference<Data>[]): Promise<(Data | undefined)[]> {
    return Promise.all(refs.map((ref) => this.get(ref)));
  }

  async query<Data>(query: Query<Data>): Promise<QueryDocumentSnapshot<Data>[]> {
    const { docs } = await query.get();
    docs.forEach((snapshot) => this.remember(snapshot));
    return docs;
  }

  set<Data extends DocumentData>(ref: DocumentReference<Data>, fields: NoInfer<Data>): void {
    const data = withChangeTime(ref, fields);
    const read = this.takeForWriting(ref, data);
    if (!read) this.batch.set(ref, data);
    else if (!read.exists) this.batch.create(ref, data);
    // Only an update takes a condition, so this one replaces every field.
    else this.batch.update(ref, { ...erasureOf(read), ...data }, unchangedSince(read));
  }

  /** Conflicts if the document exists, whether or not it was read. */
  create<Data extends DocumentData>(ref: DocumentReference<Data>, data: NoInfer<Data>): void {
    this.takeForWriting(ref, data, true);
    this.batch.create(ref, data);
  }

  update<Data>(ref: DocumentReference<Data>, changes: NoInfer<Changes<Data>>): void {
    const read = this.takeForWriting(ref, changes as DocumentData);
    const condition = read?.exists ? unchangedSince(read) : { exists: true };
    this.batch.update(ref, withChangeTime(ref, changes as DocumentData), condition);
  }

  /** Replaces the fields at these paths, and creates the document if there is none. Never conflicts. */
  upsert<Data extends DocumentData>(
    ref: DocumentReference<Data>,
    data: NoInfer<PartialWithFieldValue<Data>>,
    paths = Object.keys(data as DocumentData),
  ): void {
    this.takeForWriting(ref, data as DocumentData);
    this.batch.set(ref, data, { mergeFields: paths });
  }

  delete<Data>(ref: DocumentReference<Data>): void {
    const read = this.takeForWriting(ref);
    this.batch.delete(ref, read?.exists ? unchangedSince(read) : undefined);
  }

  /** Makes transactions that touch the same document take turns. */
  touch<Data>(ref: DocumentReference<Data>): void {
    this.update(ref as DocumentReference, { touches: FieldValue.increment(1) });
  }

  hasWritten(ref: DocumentReference<unknown>): boolean {
    return this.seen.has(`write/${ref.path}`);
  }

  /** True the first time a key is seen in this transaction, to deduplicate side effects. */
  isFirst(key: string): boolean {
    if (this.seen.has(key)) return false;
    this.seen.add(key);
    return true;
  }

  /** Collects items under a key, and hands them all to `beforeCommit` once. */
  gather<Item>(key: string, item: Item, beforeCommit: (items: Item[]) => unknown): void {
    const items = [...((this.gathered.get(key)?.items ?? []) as Item[]), item];
    this.gathered.set(key, { items, finish: () => beforeCommit(items) });
  }

  /** Returns false if another commit changed a document first. */
  async commit(): Promise<boolean> {
    // One that finishes may gather more, which the loop then reaches too.
    for (const [key, { finish }] of this.gathered) {
      this.gathered.delete(key);
      await finish();
    }
    await Promise.all([
      emptyOutdatedCaches(this.writes, this.batch),
      updateSearchCopies(this.writes, this.batch),
    ]);
    try {
      if (this.writes.length > 0) await this.batch.commit();
      return true;
    } catch (error) {
      if (CONFLICTS.includes((error as { code: GrpcStatus }).code)) return false;
      throw error;
    }
  }

  /** Documents that are asked for in the same moment share one request. */
  private async fetch(ref: DocumentReference): Promise<DocumentSnapshot> {
    if (!this.nextRequest) {
      const refs: DocumentReference[] = [];
      const answer = Promise.resolve().then(() => {
        this.nextRequest = undefined;
        return getFirestore().getAll(...refs);
      });
      this.nextRequest = { refs, answer };
    }
    const index = this.nextRequest.refs.push(ref) - 1;
    return this.remember((await this.nextRequest.answer)[index] as DocumentSnapshot);
  }

  private remember<Data>(snapshot: DocumentSnapshot<Data>): DocumentSnapshot<Data> {
    if (!this.reads.has(snapshot.ref.path)) this.reads.set(snapshot.ref.path, snapshot);
    return snapshot;
  }

  /** Only the first write to a document carries the condition; a second would fail it. */
  private takeForWriting(
    ref: DocumentReference<unknown>,
    fields?: DocumentData,
    isCreation = false,
  ): DocumentSnapshot<unknown> | undefined {
    const before = this.reads.get(ref.path);
    this.writes.push({ ref, before, fields, isNew: isCreation || before?.exists === false });
    return this.isFirst(`write/${ref.path}`) ? before : undefined;
  }
}

const CONFLICTS = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function withChangeTime<Fields extends DocumentData>(
  ref: DocumentReference<unknown>,
  fields: Fields,
): Fields {
  return WITH_CHANGE_TIME.some((collection) => collection().id === ref.parent.id)
    ? { ...fields, changedAt: FieldValue.serverTimestamp() }
    : fields;
}

function unchangedSince(read: DocumentSnapshot<unknown>): Precondition {
  return { lastUpdateTime: read.updateTime };
}

function erasureOf(read: DocumentSnapshot<unknown>): DocumentData {
  const fields = Object.keys(read.data() as DocumentData);
  return Object.fromEntries(fields.map((field) => [field, FieldValue.delete()]));
}

const MAX_ATTEMPTS = 25;

/**
 * Runs `work` until it commits, so it must do nothing but read and write through `tx`. Firestore's
 * own transactions lock, and starve each other when a whole village taps the same button.
 */
export async function transact<Result>(
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const tx = new Transaction();
    const result = await work(tx);
    if (await tx.commit()) return result;
    await pause(Math.random() * backOff(attempt, 50, 4 * SECOND));
  }
  throw new Refusal('busy');
}
