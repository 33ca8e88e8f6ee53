import type { Look } from '@/constants/ui';
import type { Enquiry, EnquiryState } from '@/domain/chat/enquiry';

export const TOPIC_LOOKS: Record<Enquiry['topic'], Look> = {
  message: { icon: 'mail-outline', tone: 'info' },
  item: { icon: 'pricetag-outline', tone: 'pink' },
  damage: { icon: 'construct-outline', tone: 'warm' },
};

export const STATE_LOOKS: Record<EnquiryState, Look> = {
  open: { icon: 'time-outline', tone: 'warm' },
  inHand: { icon: 'person-outline', tone: 'info' },
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
};
