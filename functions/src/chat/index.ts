import type { Area } from '../core/area';
import { editMessage, reactToMessage, retractMessage } from './changeMessage';
import { openDamageReport, restampEnquiries, setEnquiryState } from './enquiries';
import { openChat } from './openChat';
import { restampQuotes } from './previews';
import { deleteReactions } from './reactions';
import { messageCreated, recordMissedMessages } from './recordMessage';
import { clearUpAfterThread } from './threads';

export const chatArea: Area = {
  endpoints: [
    openChat,
    openDamageReport,
    setEnquiryState,
    editMessage,
    retractMessage,
    reactToMessage,
    messageCreated,
  ],
  jobs: [clearUpAfterThread, deleteReactions, restampEnquiries, restampQuotes],
  catchUp: recordMissedMessages,
};
