import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { MINUTE } from '@/domain/durations';
import { JobRunner } from '@/functions/src/core/jobRunner';
import { enqueue, jobs } from '@/functions/src/core/jobs';
import { transact } from '@/functions/src/core/transaction';
import { read, readAll, server } from '../support/server';

test('an interrupted job goes on where it was, and does each step once', async () => {
  const tally = getFirestore().doc('tallies/steps');
  await tally.set({ sum: 0 });
  const interruptions = [new Error('interrupted')];
  const countToThree = {
    name: 'countToThree',
    async step(number, { tx }) {
      tx.update(tally, { sum: FieldValue.increment(number) });
      if (number === 2 && interruptions.length > 0) throw interruptions.pop();
      return number < 3 ? number + 1 : null;
    },
  };
  const runner = new JobRunner([countToThree], server.services);
  await transact(async (tx) => enqueue(tx, countToThree, 1));

  await runner.runDue();
  expect(await read(tally)).toEqual({ sum: 1 });

  server.time += MINUTE;
  await Promise.all([runner.runDue(), runner.runDue()]);
  expect(await read(tally)).toEqual({ sum: 1 + 2 + 3 });
  expect(await readAll(jobs())).toEqual([]);
});

test('a transaction may read and write one document several times', async () => {
  const tally = getFirestore().doc('tallies/twice');
  await tally.set({ sum: 0 });
  await transact(async (tx) => {
    for (const number of [1, 2]) {
      await tx.get(tally);
      tx.update(tally, { sum: FieldValue.increment(number) });
    }
  });
  expect(await read(tally)).toEqual({ sum: 3 });
});
