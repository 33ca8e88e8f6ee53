import { commentOutbox } from './comments';
import { messageOutbox } from './messages';
import { postOutbox } from './posts';

export const OUTBOXES = [postOutbox, commentOutbox, messageOutbox];
