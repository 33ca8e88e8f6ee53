const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const { configs: typescript } = require('typescript-eslint');

/** What each folder that ships may import, besides itself. */
const MAY_IMPORT = {
  web: ['components', 'hooks', 'lib', 'constants', 'domain'],
  app: ['components', 'hooks', 'lib', 'constants', 'domain'],
  components: ['hooks', 'lib', 'constants', 'domain'],
  hooks: ['lib', 'constants', 'domain'],
  lib: ['constants', 'domain'],
  constants: ['domain'],
  admin: ['functions', 'domain'],
  functions: ['domain'],
  domain: [],
};
const SHIPPED = Object.keys(MAY_IMPORT);
const NEVER_SHIPPED = ['dev', 'test', 'bench'];

const importDirections = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: [...SHIPPED, ...NEVER_SHIPPED].filter((from) => ![target, ...allowed].includes(from)),
  message: `${target}/ may import ${allowed.join(', ') || 'no other folder'}.`,
}));

/** Stands for every folder that is not named: those of the post types, which need no line here. */
const POST_TYPES = Symbol('post types');

/** From the lowest up. A folder imports only those before it, so no two can form a circle. */
const LAYERS = {
  domain: [
    'time',
    'i18n',
    'groups',
    'accounts',
    'postBase',
    'shifts',
    'series',
    POST_TYPES,
    'posts',
    'comments',
    'chat',
    'calendarImport',
    'waste',
    'calendars',
    'search',
    'website',
    'moderation',
    'notifications',
    'privacy',
  ],
  'functions/src': [
    'core',
    'regions',
    'pictures',
    'notifications',
    'search',
    'cases',
    'postBase',
    POST_TYPES,
    'posts',
    'series',
    'datePolls',
    'comments',
    'chat',
    'people',
    'calendarImport',
    'waste',
    'calendars',
    'groups',
    'website',
    'attendance',
    'moderation',
    'accounts',
    'privacy',
    'probes',
    'migrations',
  ],
};

function foldersIn(root) {
  const entries = readdirSync(`${__dirname}/${root}`, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
}

function layerZones([root, layers]) {
  const folders = foldersIn(root);
  const levelOf = (folder) => layers.indexOf(layers.includes(folder) ? folder : POST_TYPES);
  return folders
    .map((folder) => ({
      target: `${root}/${folder}`,
      from: folders
        .filter((other) => other !== folder && levelOf(other) >= levelOf(folder))
        .map((other) => `${root}/${other}`),
      message: `${folder}/ may import only the folders before it in LAYERS.`,
    }))
    .filter(({ from }) => from.length > 0);
}

/** The code that handles any post. Of it, only the tables import a type's folder. */
const GENERAL = [
  '{domain,functions/src,components,hooks}/{postBase,posts,composer,comments,moderation,website}',
  '{domain,functions/src}/{notifications,search,cases}',
];
const TYPE_TABLES = ['post', 'definitions', 'postAreas', 'cards', 'views'];

const generalZone = {
  target: GENERAL.map((folders) => `${folders}/!(${TYPE_TABLES.join('|')}).{ts,tsx}`),
  from: foldersIn('domain')
    .filter((folder) => !LAYERS.domain.includes(folder))
    .map((type) => `{domain,functions/src,components,hooks}/${type}/**`),
  message: "General code names no type of post. Ask the type's definition, area, card or view.",
};

/** The loose files of domain/ lie below its folders, and those of the server above them. */
const LOOSE_FILES = [
  { target: 'domain/*.ts', from: 'domain/*/**/*.ts' },
  { target: 'functions/src/*/**/*.ts', from: 'functions/src/*.ts' },
];

const ROOT_FILES = ['index.ts', 'startApp.tsx', 'routes.tsx', 'allRoutes.ts'];

const FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only lib/api talks to Firebase.' };
const SERVER_ONLY = { regex: '^(firebase-(admin|functions)|node:)', message: 'Server only.' };
const APP_ONLY = { regex: '^@?(react|expo)([-/]|$)', message: 'App only.' };
const NAVIGATION = { regex: '^@react-navigation/', message: 'Take it from lib/reactNavigation.' };
const WHOLE_LIBRARY = {
  regex: '^date-fns(/locale)?$',
  allowTypeImports: true,
  message: 'Import by subpath, or all of it ends up in the bundle.',
};

/** Node and Chromium have these, so no test would miss them. */
const NOT_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'isWellFormed' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((feature) => ({ ...feature, message: 'Hermes lacks it.' }));

const COLOUR = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i';
const SPOKEN_OR_SHOWN = /^(.*[lL]abel|.*[tT]itle|.*[hH]int|placeholder|alt|message|text)$/;

const within = (...folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'sandboxes', 'android', 'ios', '**/expo-env.d.ts']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      // Parsing the libraries takes longer than all the rest, and tsc checks their exports anyway.
      'import/ignore': ['node_modules'],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  // Playwright wants `{}` as the first parameter of a fixture that needs no other.
  { files: within('test'), rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: within('test'),
    // Only the rules: Expo's config has already registered the plugin.
    extends: typescript.recommended.map(({ rules = {} }) => ({ rules })),
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|json)$'] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: [...ROOT_FILES, ...within(...SHIPPED)],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...importDirections,
            ...Object.entries(LAYERS).flatMap(layerZones),
            generalZone,
            ...LOOSE_FILES,
            { target: ROOT_FILES, from: NEVER_SHIPPED },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry hands in whatever differs in development.' },
        // The browser has globals of these names, so the type check misses a local one that is gone.
        ...['close', 'confirm', 'event', 'name', 'open', 'status', 'stop', 'top'],
      ],
    },
  },
  {
    files: within('app', 'components', 'hooks', 'lib', 'constants'),
    rules: {
      ...forbid(FIREBASE, NAVIGATION, SERVER_ONLY, WHOLE_LIBRARY),
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES,
        { object: 'router', property: 'push', message: 'A double tap pushes twice. Use navigate.' },
      ],
    },
  },
  { files: within('lib/api'), rules: forbid(NAVIGATION, SERVER_ONLY, WHOLE_LIBRARY) },
  { files: ['lib/reactNavigation.ts'], rules: forbid(FIREBASE, SERVER_ONLY, WHOLE_LIBRARY) },
  {
    files: within('domain'),
    rules: {
      ...forbid(FIREBASE, SERVER_ONLY, APP_ONLY, WHOLE_LIBRARY),
      'no-restricted-properties': ['error', ...NOT_ON_PHONES],
    },
  },
  { files: within('functions', 'admin'), rules: forbid(FIREBASE, APP_ONLY) },
  {
    files: within('app', 'components'),
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Colours come from constants/theme.ts.',
        },
        {
          selector: `JSXAttribute[name.name=${SPOKEN_OR_SHOWN}] > Literal[value=/[a-z]{2}/i]`,
          message: 'Words come from domain/i18n/texts.',
        },
      ],
    },
  },
);
