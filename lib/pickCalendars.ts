import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { contentLines } from '@/domain/calendarImport/contentLines';
import { MAX_CALENDAR_BYTES } from '@/domain/calendarImport/limits';
import { Refusal, refuseUnless } from '@/domain/refusal';
import { asRefusal } from '@/lib/failures';
import { services } from '@/lib/services';

export interface PickedCalendar {
  name: string;
  ics: string;
}

type PickedFile = Pick<DocumentPickerAsset, 'name' | 'size' | 'uri'>;

/** A refusal names the file, which may be one of many. */
async function readPicked({ name, size = 0, uri }: PickedFile): Promise<PickedCalendar> {
  try {
    refuseUnless(size <= MAX_CALENDAR_BYTES, 'calendarTooLarge');
    return { name, ics: contentLines(await services().device.readPickedFile(uri)).join('\n') };
  } catch (error) {
    throw new Refusal(asRefusal(error).code, { fileName: name });
  }
}

export function readCalendars(files: PickedFile[]): Promise<PickedCalendar[]> {
  return Promise.all(files.map(readPicked));
}

/** Empty when the person cancels. Any file can be picked, since phones often mislabel an .ics. */
export async function pickCalendars(multiple: boolean): Promise<PickedCalendar[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return readCalendars(assets ?? []);
}
