import { commentOutbox } from './comments';
import { postOutbox } from './posts';

export const OUTBOXES = [postOutbox, commentOutbox];
