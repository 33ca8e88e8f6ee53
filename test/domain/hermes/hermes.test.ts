import { dequal } from 'dequal';
import { hermesBinary, runInHermes, runInNode } from './engines';
import { bundleProbes } from './program';

// Hermes's makers publish no build for Linux on Arm, where these are reported as skipped.
(hermesBinary ? describe : describe.skip)('after Babel, Hermes answers as Node does', () => {
  let node, hermes;

  beforeAll(() => {
    const script = bundleProbes();
    node = runInNode(script);
    hermes = runInHermes(script);
  }, 240_000);

  test.each(['functions', 'schemas', 'patterns', 'calendars', 'texts'])('for %s', (probe) => {
    expect(Object.values(node[probe]).filter((answer) => !answer?.thrown)).not.toEqual([]);
    const differences = Object.keys({ ...node[probe], ...hermes[probe] })
      .map((name) => ({ name, node: node[probe][name], hermes: hermes[probe][name] }))
      .filter((answers) => !dequal(answers.node, answers.hermes));
    expect(differences.slice(0, 10)).toEqual([]);
  });

  test('and keeps the letter before half an emoji', () => {
    expect(hermes.functions['domain/text.ts tidy ["ab\\ude00c"]']).toBe('abc');
  });
});
