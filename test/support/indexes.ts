/** The emulator answers every query. Firestore refuses one whose index has not been deployed. */
import { readFileSync } from 'node:fs';

/**
 * Queries with only equality filters, which Firestore serves by merging its automatic indexes. The
 * emulator reports them just like those that sort by their last field, so they are named here.
 */
const ONLY_EQUALITY = [
  'comments: authorUserId postId',
  'feedKeys: kind ownerId',
  'groups: municipalityId sortKey',
  'memberships: groupId role state',
  'posts: authorGroupId authorUserId',
  'posts: groupIds[] visibility',
  'posts: municipalityId phase status visibility',
  'comments: authorGroupId authorUserId',
  'reports: caseId reporterId',
  'reports: caseId reporterKey',
  'reports: caseId state',
  'teams: groupId memberIds[]',
  'threads: audiences[] groupId kind postId state topic',
  'threads: audiences[] groupId kind postId topic',
  'threads: audiences[] state topic',
  'threads: audiences[] topic',
  'threads: groupId kind',
  'users: audiences[] hasAbsences',
  'users: audiences[] watchesMarket',
  'users: homeMunicipalityId waste.zoneId',
  // Only tests ask these.
  '_devOutbox: kind to',
  'attendance: helps postId',
  'attendance: helps userId',
  'comments: hidden postId',
  'memberships: groupId state',
  'posts: audiences[] series.id',
  'profiles: directoryOptOut municipalityId',
  'profiles: directoryOptOut municipalityId searchPrefixes[]',
];

/** These too have only equality filters, on fields that differ with every search. */
const BY_SEARCH_TERMS = /\b(name|text|title)Terms\./;

function nameOf({ fieldPath, order, arrayConfig }) {
  return `${order === 'DESCENDING' ? '-' : ''}${fieldPath}${arrayConfig ? '[]' : ''}`;
}

function indexOf(collection, { queryScope, fields }) {
  return {
    scope: queryScope === 'COLLECTION_GROUP' ? `all ${collection}` : collection,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__').map(nameOf),
  };
}

function declaredIndexes() {
  const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const ofOneField = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: kinds }) =>
    kinds.map((kind) => ({ ...kind, collectionGroup, fields: [{ ...kind, fieldPath }] })),
  );
  return [...indexes, ...ofOneField].map((index) => indexOf(index.collectionGroup, index));
}

async function neededIndexes(projectId) {
  const project = `projects/${projectId}`;
  const emulator = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
  const response = await fetch(
    `${emulator}/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator did not list its indexes: ${response.status}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => indexOf(index.name.split('/').at(-3), index));
}

/** The emulator names the equality filters first, by alphabet. An index may have those in any order. */
function serves(declared, { scope, fields }) {
  const firstSort = fields.findIndex(
    (field, at) => at === fields.length - 1 || field.startsWith('-') || field < fields[at - 1],
  );
  const reordered = [
    ...declared.fields.slice(0, firstSort).sort(),
    ...declared.fields.slice(firstSort),
  ];
  return declared.scope === scope && reordered.join() === fields.join();
}

/** Says which of the project's queries so far would fail in production, if any would. */
export async function complaintAboutIndexes(projectId) {
  const declared = declaredIndexes();
  const missing = (await neededIndexes(projectId))
    .filter((needed) => !declared.some((index) => serves(index, needed)))
    .map(({ scope, fields }) => `${scope}: ${fields.join(' ')}`)
    .filter((name) => !ONLY_EQUALITY.includes(name) && !BY_SEARCH_TERMS.test(name));
  if (missing.length === 0) return null;
  return [
    'Queries need indexes that firestore.indexes.json lacks:',
    ...missing.sort().map((name) => `  ${name}`),
    'One with only equality filters needs none: list it in test/support/indexes.ts.',
  ].join('\n');
}
