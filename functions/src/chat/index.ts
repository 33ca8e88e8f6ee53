import type { Area } from '../core/area';
import { openDamageReport, restampEnquiries, setEnquiryState } from './enquiries';
import { openChat } from './openChat';
import { messageCreated, recordMissedMessages } from './recordMessage';
import { clearUpAfterThread } from './threads';

export const chatArea: Area = {
  endpoints: [openChat, openDamageReport, setEnquiryState, messageCreated],
  jobs: [clearUpAfterThread, restampEnquiries],
  catchUp: recordMissedMessages,
};
