import type { Area } from '../core/area';
import { castVote } from './castVote';
import { closePoll } from './closing';

export const pollsArea: Area = { endpoints: [castVote], jobs: [closePoll] };
