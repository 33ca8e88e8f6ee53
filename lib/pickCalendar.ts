import { getDocumentAsync } from 'expo-document-picker';

import { MAX_CALENDAR_BYTES } from '@/domain/calendarImport/limits';
import { refuseUnless } from '@/domain/refusal';
import { services } from '@/lib/services';

export interface PickedCalendar {
  name: string;
  ics: string;
}

/** Null when the person cancels. Any file can be picked, since phones often mislabel an .ics. */
export async function pickCalendar(): Promise<PickedCalendar | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!file) return null;
  refuseUnless((file.size ?? 0) <= MAX_CALENDAR_BYTES, 'calendarTooLarge');
  return { name: file.name, ics: await services().device.readPickedFile(file.uri) };
}
