/** A request that writes documents, or one that starts listeners. */
interface Access {
  kind: 'write' | 'listen';
  collections: string[];
  isExclusive: boolean;
}

// Paths stand as plain text in JSON and in gRPC's bytes alike.
const DOCUMENT_PATH = /(?<=\/documents\/)[\w/-]+/g;
const QUERIED_COLLECTION = /(?<="collectionId":")\w+/g;

function mustNotOverlap(one: Access, other: Access): boolean {
  if (one.isExclusive || other.isExclusive) return true;
  return one.kind !== other.kind && one.collections.some((id) => other.collections.includes(id));
}

/**
 * Keeps apart the requests whose overlap makes the Firestore emulator lose an update for good:
 *
 * - A listener that starts during a write to its collection may never hear of that write.
 * - While a watched document is created, any other request may send its listener a snapshot with a
 *   later time. The SDK then takes the document for missing at that time, and its creation for outdated.
 */
export class Turns {
  private readonly watchedDocuments = new Set<string>();
  private readonly underWay = new Map<Access, Promise<void>>();

  /** Calls `send` once the earlier requests that this one must not overlap have been answered. */
  async take(kind: Access['kind'], body: string, send: () => Promise<void>): Promise<void> {
    const paths = body.match(DOCUMENT_PATH) ?? [];
    const queried = body.match(QUERIED_COLLECTION) ?? [];
    const collections = [...new Set([...queried, ...paths.map((path) => path.split('/').at(-2)!)])];
    if (collections.length === 0) return send();
    if (kind === 'listen') paths.forEach((path) => this.watchedDocuments.add(path));
    const isExclusive = kind === 'write' && paths.some((path) => this.watchedDocuments.has(path));

    const access = { kind, collections, isExclusive };
    const earlier = [...this.underWay].filter(([other]) => mustNotOverlap(access, other));
    const answered = Promise.allSettled(earlier.map(([, answer]) => answer)).then(send);
    this.underWay.set(access, answered);
    await answered.finally(() => this.underWay.delete(access));
  }
}
