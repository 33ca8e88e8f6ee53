import { FieldValue, getFirestore, type DocumentData, type Query } from 'firebase-admin/firestore';
import type { PostDocument } from '@/domain/documents';
import { Transaction } from '../core/transaction';

interface Usage {
  collection: string;
  field: string;
  isList?: boolean;
  /** Documents with these values keep the picture in the store. Without it, none does. */
  keepsWhile?: Record<string, string>;
  /** What else changes in a document when the file is taken out of it. */
  alsoChanges?(stored: DocumentData, url: string): DocumentData;
}

const OPEN_POST_REPORT = { 'evidence.kind': 'post', state: 'open' };

/** Every field in which a picture or PDF can appear. */
const USAGES: Usage[] = [
  { collection: 'posts', field: 'imageUrls', isList: true, keepsWhile: {} },
  { collection: 'posts', field: 'authorGroup.portraitImageUrl' },
  { collection: 'comments', field: 'authorGroup.portraitImageUrl' },
  { collection: 'groups', field: 'portraitImageUrl', keepsWhile: {} },
  { collection: 'messages', field: 'imageUrl', keepsWhile: {} },
  { collection: 'hiddenMessages', field: 'imageUrl', keepsWhile: {} },
  {
    collection: 'reports',
    field: 'evidence.imageUrls',
    isList: true,
    keepsWhile: { 'evidence.kind': 'message', state: 'open' },
  },
  { collection: 'caseLog', field: 'evidence.imageUrls', isList: true },
  {
    collection: 'reports',
    field: 'evidence.imageUrls',
    isList: true,
    keepsWhile: OPEN_POST_REPORT,
  },
  {
    collection: 'posts',
    field: 'documentUrls',
    isList: true,
    keepsWhile: {},
    alsoChanges: ({ documents }, url) => ({
      documents: FieldValue.arrayRemove(
        ...(documents as PostDocument[]).filter((one) => one.url === url),
      ),
    }),
  },
  { collection: 'caseLog', field: 'evidence.documentUrls', isList: true },
  {
    collection: 'reports',
    field: 'evidence.documentUrls',
    isList: true,
    keepsWhile: OPEN_POST_REPORT,
  },
];

function showing(url: string, { collection, field, isList }: Usage): Query {
  return getFirestore()
    .collection(collection)
    .where(field, isList ? 'array-contains' : '==', url);
}

export async function isInUse(url: string): Promise<boolean> {
  const queries = USAGES.flatMap((usage) =>
    usage.keepsWhile
      ? Object.entries(usage.keepsWhile).reduce(
          (query, [field, value]) => query.where(field, '==', value),
          showing(url, usage),
        )
      : [],
  );
  const found = await Promise.all(queries.map((query) => query.limit(1).get()));
  return found.some(({ empty }) => !empty);
}

/** Takes the picture out of every document that shows it. */
export async function detachPicture(tx: Transaction, url: string): Promise<void> {
  for (const usage of USAGES) {
    const without = { [usage.field]: usage.isList ? FieldValue.arrayRemove(url) : null };
    for (const found of await tx.query(showing(url, usage))) {
      tx.update(found.ref, { ...without, ...usage.alsoChanges?.(found.data(), url) });
    }
  }
}
