/** A send's id is its draft's random stem and a count, so that a late one is known to be older. */
const STEM_AND_COUNT = /^(.+)_(\d+)$/;

function partsOf(sendId: string): { stem: string; count: number } {
  const [, stem = sendId, count = 0] = STEM_AND_COUNT.exec(sendId) ?? [];
  return { stem, count: Number(count) };
}

export function sendIdAfter(sendId: string): string {
  const { stem, count } = partsOf(sendId);
  return `${stem}_${count + 1}`;
}

export function isRepeatedOrOutdated(sendId: string, arrivedIds: string[]): boolean {
  const { stem, count } = partsOf(sendId);
  return arrivedIds.map(partsOf).some((arrived) => arrived.stem === stem && arrived.count >= count);
}
