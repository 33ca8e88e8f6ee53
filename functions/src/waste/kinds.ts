import { shortened, tidyLine } from '@/domain/text';
import { WASTE_LIMITS } from '@/domain/waste/calls';
import { namesOf } from './dateWords';

/** "am 12.01.2027", "Di, 12.1.", "du 5 au 9 avril" or "KW 12", but not "7.30" or "2-wöchentlich". */
function datePattern(): RegExp {
  const lead = `(?:(?:am|vom|bis|le|du|au|il|dal|al|on) )?(?:${namesOf('weekday')},? )?`;
  const firstOfSeveral = String.raw`(?:\d\d?\.? ?(?:[-–]|bis|au|al) ?)?`;
  const forms = [
    String.raw`\d{4}-\d\d-\d\d`,
    String.raw`\d\d?/\d\d?/\d{2,4}`,
    String.raw`${firstOfSeveral}\d\d?\.\d\d?\.(?:\d{4}|\d\d)?`,
    String.raw`${firstOfSeveral}\d\d?(?:\.|er)? ?${namesOf('month')}(?: \d{4})?`,
    String.raw`KW ?\d\d?`,
  ];
  return new RegExp(String.raw`(?<![\p{L}\d])${lead}(?:${forms.join('|')})`, 'giu');
}

const LOOSE_ENDS = /^[\s,:;|–-]+|[\s,:;|–-]+$|[([][\s,–-]*[)\]]/g;

/** Not within brackets, nor after the hyphen of "Grün- und Gartenabfälle". */
const SEPARATOR = /(?<![- ])(?: ?[,;+&/] ?| (?:und|et|e|and) )(?![^(]*\))/;

/** Looks like a kind of its own, unlike "ab 7 Uhr", "brennbar" and "Zone Nord". */
const NOUN = /^\p{Lu}[\p{L}-]+$/u;

/** Room for several kinds and a date. */
const MAX_TITLE_LENGTH = 300;

/**
 * Gives the kinds of waste that a title names, without its date. "Papier und Karton" is one kind,
 * unless one of the two also stands alone among `titles`. The first spelling there is kept.
 */
export function kindsAmong(titles: string[]): (title: string) => string[] {
  const date = datePattern();
  function undated(title: string): string {
    const start = shortened(title, MAX_TITLE_LENGTH);
    return tidyLine(start.replace(date, '').replace(LOOSE_ENDS, '')) || start;
  }
  const names = [...new Set(titles)].reverse().map(undated);
  const spellings = new Map(names.map((name) => [name.toLowerCase(), name]));
  const known = (name: string): string | undefined => spellings.get(name.toLowerCase());

  return (title) => {
    const whole = undated(title);
    const parts = whole.split(SEPARATOR);
    const isList = parts.some(known) && parts.every((part) => known(part) ?? NOUN.test(part));
    return (isList ? parts : [whole]).map((name) =>
      tidyLine(shortened(known(name) ?? name, WASTE_LIMITS.kindName)),
    );
  };
}
