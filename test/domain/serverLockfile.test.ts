import { packages as deployed } from '@/functions/package-lock.json';
import { dependencies } from '@/functions/package.json';
import { packages as tested } from '@/package-lock.json';

test('a deployment installs the versions that the tests run on', () => {
  expect(deployed[''].dependencies).toEqual(dependencies);
  for (const path of Object.keys(dependencies).map((name) => `node_modules/${name}`)) {
    expect([path, deployed[path].version]).toEqual([path, tested[path].version]);
  }
});
