import type { Area } from '../core/area';
import { chooseDate } from './chooseDate';

/** Lies above `posts/`, since it makes a post of another type. The voting is in `polls/`. */
export const datePollsArea: Area = { endpoints: [chooseDate], jobs: [] };
