import { isOlderVersion } from '@/domain/appVersion';

test('versions are compared number by number', () => {
  const inOrder = ['1.1.0', '1.9.12', '1.10.0', '2.0.0', '2.0.1', '10.0.0'];
  for (const [index, version] of inOrder.entries()) {
    expect(inOrder.filter((other) => isOlderVersion(other, version))).toEqual(
      inOrder.slice(0, index),
    );
  }
});
