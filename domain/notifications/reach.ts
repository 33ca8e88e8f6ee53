export const BROADCAST_KINDS = ['alertRaised', 'alertUpdated', 'allClear'] as const;

/** One message to all residents, and how far it has got. */
export interface Broadcast {
  kind: (typeof BROADCAST_KINDS)[number];
  sentAt: number;
  /** Those who have it in their list. */
  residents: number;
  /** The phones for which the push service took it. */
  phones: number;
}

/** `alertReach/{postId}`, which only the editors of the alert's group may read. */
export interface AlertReach {
  postId: string;
  /** The one broadcast that may still go out. */
  currentId: string | null;
  broadcasts: Record<string, Broadcast>;
}

/** The alert, its last update and its all-clear, as far as there were any. */
export function lastOfEachKind({ broadcasts }: AlertReach): Broadcast[] {
  const newestFirst = Object.values(broadcasts).sort((one, other) => other.sentAt - one.sentAt);
  return BROADCAST_KINDS.flatMap((kind) => newestFirst.find((one) => one.kind === kind) ?? []);
}
