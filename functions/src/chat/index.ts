import type { Area } from '../core/area';
import { openChat } from './openChat';
import { messageCreated, recordMissedMessages } from './recordMessage';
import { clearUpAfterThread } from './threads';

export const chatArea: Area = {
  endpoints: [openChat, messageCreated],
  jobs: [clearUpAfterThread],
  catchUp: recordMissedMessages,
};
