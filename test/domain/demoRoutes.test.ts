import { readdirSync } from 'node:fs';

import { DEMO_ROUTES } from '@/dev/demo/routes';

const paths = DEMO_ROUTES.flatMap(([, addresses]) => addresses).map((url) => url.split('?')[0]);

const screens = readdirSync('app', { recursive: true }).filter(
  (file) => file.endsWith('.tsx') && !/(_layout|\+not-found)\.tsx$/.test(file),
);

function patternOf(file) {
  const segments = file
    .replace(/\.tsx$/, '')
    .split('/')
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
    .map((segment) => (segment.startsWith('[') ? '[^/]+' : segment));
  return new RegExp(`^/${segments.join('/')}$`);
}

test('every screen in app/ has an address in the demo', () => {
  expect(screens.filter((file) => !paths.some((path) => patternOf(file).test(path)))).toEqual([]);
});

test('every address leads to a screen, except the one that shows "not found"', () => {
  const astray = paths.filter((path) => !screens.some((file) => patternOf(file).test(path)));
  expect(astray).toEqual(['/nowhere']);
});
