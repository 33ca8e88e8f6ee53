import fc from 'fast-check';

const nested = (wrap) => Array.from({ length: 2000 }).reduce(wrap, 'x');

const ONE_OF_EACH_TYPE = { string: 'x', number: 7, boolean: true, array: [7], object: { x: 7 } };

/** By the type of the valid value: what no field of that type may take. */
const NEVER_VALID = {
  string: {
    'three million letters': 'x'.repeat(3_000_000),
    'three million accents': '\u0301\u0323'.repeat(1_500_000),
    'an endless host': `${'a.'.repeat(1_500_000)}@`,
  },
  number: { 'a fraction': 0.5, 'a huge number': 1e300, 'a huge debt': -1e15 },
  array: { 'a huge list': Array(200_000).fill(null) },
};

const NEVER_AN_ID = [
  'a/b',
  '../users/anna',
  '..',
  '',
  '__proto__',
  'constructor',
  'hasOwnProperty',
];

const ODD_LETTERS = '\ud83d\0<&"\u202e';

/** What one field takes and another does not. */
const DOUBTFUL = {
  string: ['', 'unknown', 'constructor', 'a/b', ODD_LETTERS],
  number: [0, -1, 4_102_444_800_000],
  array: [[]],
  object: [{}],
};

const typeOf = (value) => (Array.isArray(value) ? 'array' : typeof value);

/** Every value within the input, each with a way to put another in its place. */
function spotsIn(value, path = 'input', replace = (other) => other) {
  const children = typeof value === 'object' ? Object.entries(value) : [];
  const withChild = (key) => (other) =>
    replace(Array.isArray(value) ? value.with(Number(key), other) : { ...value, [key]: other });
  return [
    { value, path, replace },
    ...children.flatMap(([key, child]) => spotsIn(child, `${path}.${key}`, withChild(key))),
  ];
}

const labelled = (values) => values.map((value) => [JSON.stringify(value), value]);

function mutations(valid, othersFor) {
  return spotsIn(valid).flatMap((spot, index) =>
    othersFor(spot, index).map(([label, other]) => ({
      label: `${spot.path} = ${label}`,
      input: spot.replace(other),
    })),
  );
}

/** Changes to a valid input, one value at a time, that must each be refused. */
export function invalidMutations(valid) {
  return mutations(valid, ({ value, path }) => [
    ...Object.entries(ONE_OF_EACH_TYPE).filter(([type]) => type !== typeOf(value)),
    ...Object.entries(NEVER_VALID[typeOf(value)] ?? {}),
    ['deep lists', nested((inner) => [inner])],
    ['deep objects', nested((inner) => ({ inner }))],
    ...labelled(/(\.id|Id|(Ids|add|drop)\.0)$/.test(path) ? NEVER_AN_ID : []),
    ...(typeOf(value) === 'object' ? ['audiences', 'constructor'] : []).map((extra) => [
      `with ${extra}`,
      { ...value, [extra]: 'x' },
    ]),
  ]);
}

/** Changes that may be accepted or refused. Some are random, from a fixed seed. */
export function doubtfulMutations(valid) {
  const anything = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });
  return mutations(valid, ({ value, path }, index) =>
    labelled([
      null,
      ...(DOUBTFUL[typeOf(value)] ?? []),
      ...(typeof value === 'string'
        ? [value + ODD_LETTERS, value.replaceAll('a', ODD_LETTERS)]
        : []),
      ...fc.sample(anything, { seed: index * 100 + path.length, numRuns: 3 }),
    ]),
  );
}
