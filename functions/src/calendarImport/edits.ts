import { dequal } from 'dequal';
import type { ImportedPost } from '@/domain/events/eventPost';
import type { Step } from './plan';
import { keyOf } from './reader/identity';

export function fileTextsOf({ date }: Step): string[] {
  return [keyOf(date.description), keyOf(date.place)];
}

/** What editors typed stays while the file leaves the date alone, and wherever it says nothing. */
export function withEdits({ date, origin }: Step, before: ImportedPost): Step['date'] {
  const stored = { ...before.event, title: before.title, description: before.body };
  if (before.origin.version === origin.version) return stored;

  // A text of unknown source stays, unless it may have been taken out for the sake of new readers.
  const isFromFile = (text: string): boolean =>
    before.fileTexts?.includes(keyOf(text)) ?? !dequal(before.origin.readers, origin.readers);
  const ifTyped = (text: string): string => (isFromFile(text) ? '' : text);
  return {
    ...date,
    // The group's name stands in for a missing title.
    title: date.title === before.authorGroup?.name ? stored.title : date.title,
    description: date.description || ifTyped(stored.description),
    place: date.place || ifTyped(stored.place),
  };
}
