import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { contentLines, isCalendar } from '@/domain/calendarImport/contentLines';
import { MAX_CALENDAR_BYTES } from '@/domain/calendarImport/limits';
import { Refusal, refuseUnless } from '@/domain/refusal';
import { asRefusal } from '@/lib/failures';
import { services } from '@/lib/services';

export interface PickedCalendar {
  name: string;
  /** An iCalendar file, or a table of dates. */
  text: string;
}

type PickedFile = Pick<DocumentPickerAsset, 'name' | 'size' | 'uri'>;

/** Excel's own formats are among them, so that the refusal can say how to save one as text. */
const SPREADSHEET = /\.(csv|tsv|txt|xlsx?|ods|numbers)$/i;

/** A refusal names the file, which may be one of many. */
async function readPicked(
  { name, size = 0, uri }: PickedFile,
  withTables: boolean,
): Promise<PickedCalendar> {
  try {
    refuseUnless(size <= MAX_CALENDAR_BYTES, 'calendarTooLarge');
    const text = await services().device.readPickedFile(uri);
    const isTable = withTables && SPREADSHEET.test(name) && !isCalendar(text);
    refuseUnless(!isTable || !/[\0\uFFFD]/.test(text), 'tableNotUtf8');
    return { name, text: isTable ? text : contentLines(text).join('\n') };
  } catch (error) {
    throw new Refusal(asRefusal(error).code, { fileName: name });
  }
}

export function readCalendars(files: PickedFile[], withTables = false): Promise<PickedCalendar[]> {
  return Promise.all(files.map((file) => readPicked(file, withTables)));
}

/** Empty when the person cancels. Any file can be picked, since phones often mislabel an .ics. */
export async function pickCalendars(
  multiple: boolean,
  withTables = false,
): Promise<PickedCalendar[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return readCalendars(assets ?? [], withTables);
}
