import { Transaction } from '@/functions/src/core/transaction';

/** Runs `slow` up to its first commit that writes a post, then all of `quick`, then the rest. */
export async function overtaken(slow, quick) {
  const { commit } = Transaction.prototype;
  const writes = ['set', 'update', 'delete'].map((name) => vi.spyOn(Transaction.prototype, name));
  const commits = vi.spyOn(Transaction.prototype, 'commit');
  const stopSpying = () => [commits, ...writes].forEach((spy) => spy.mockRestore());

  commits.mockImplementation(async function () {
    if (writes.some(({ mock }) => mock.calls.some(([ref]) => ref.parent.id === 'posts'))) {
      stopSpying();
      await quick();
    }
    return commit.call(this);
  });
  return slow().finally(stopSpying);
}
