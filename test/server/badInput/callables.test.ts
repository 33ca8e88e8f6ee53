import { REFUSAL_CODES } from '@/domain/refusal';
import { toHttpsError } from '@/functions/src/core/failures';
import { ENDPOINTS } from '@/functions/src/createFunctions';

import { changedPaths, restoreSnapshot } from '../../support/snapshot';
import { VALID_CALLS } from '../../support/validCalls';
import { doubtfulMutations, invalidMutations } from './mutations';

function judge(error) {
  const { details } = toHttpsError(error);
  const written = changedPaths();
  if (written.length > 0) return `refused, but wrote ${written}`;
  const isRefusal = REFUSAL_CODES.includes(details?.code) && details.code !== 'internal';
  return isRefusal ? 'refused' : 'failed';
}

describe.each(ENDPOINTS.filter(({ kind }) => kind === 'call'))('$name', (callable) => {
  const examples = VALID_CALLS.filter((call) => call.name === callable.name);

  async function outcomesOf(mutationsOf) {
    const outcomes = [];
    for (const { caller, prepare } of examples) {
      await restoreSnapshot();
      for (const { label, input } of mutationsOf(await prepare())) {
        await restoreSnapshot();
        outcomes.push([label, await caller.call(callable, input).then(() => 'accepted', judge)]);
      }
    }
    return outcomes;
  }

  test('has an example in VALID_CALLS, and refuses each invalid change to it', async () => {
    expect(examples).not.toEqual([]);
    const outcomes = await outcomesOf(invalidMutations);
    expect(outcomes.filter(([, outcome]) => outcome !== 'refused')).toEqual([]);
  });

  test('takes a doubtful value or refuses it whole', async () => {
    const outcomes = await outcomesOf(doubtfulMutations);
    expect(outcomes.filter(([, outcome]) => !['accepted', 'refused'].includes(outcome))).toEqual(
      [],
    );
  });
});
