import * as z from 'zod';
import { contract } from '../contract';
import { id } from '../fields';

export const FIGURES_LIMITS = { months: 12, hourly: 60 };

export const TOTALS = [
  'residents',
  'phones',
  'wasteSubscribers',
  'reports',
  'reportsDone',
] as const;

export interface MonthFigures {
  startsAt: number;
  /** Public posts written in that month. A series is one post. */
  posts: number;
  /** Public dates that start in that month. */
  events: number;
}

/** Counts for one municipality. None is about a person, or about what anyone reads. */
export interface CouncilFigures {
  countedAt: number;
  totals: Record<(typeof TOTALS)[number], number>;
  /** Newest first. */
  months: MonthFigures[];
}

/** For the editors of an official group. */
export const councilFiguresCall = contract(
  'councilFigures',
  z.strictObject({ groupId: id }),
).returning<CouncilFigures>();
