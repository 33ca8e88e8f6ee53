import { commentOutbox } from './comments';
import { messageOutbox } from './messages';
import { postOutbox } from './posts';

export const OUTBOXES = [postOutbox, commentOutbox, messageOutbox];

export function countDrafts(): number {
  return OUTBOXES.reduce((sum, { store }) => sum + store.getState().drafts.length, 0);
}
