import { find } from 'linkifyjs';

export interface TextPart {
  text: string;
  /** Where the part leads, if it is a web address. */
  href?: string;
}

const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

/**
 * What ends an address, although linkify takes it for a part: quotation marks, an apostrophe that
 * is not within a word, an ellipsis, a long dash, and spaces without width.
 */
const CLOSING_MARKS = /[«»‹›„“”‚‘…—\u200B-\u200F\u2060\uFEFF]|’(?!\p{L})/gu;

/** A text cut into its web addresses and what lies between them. */
export function splitAtLinks(text: string): TextPart[] {
  const links = find(text.replace(CLOSING_MARKS, ' '), 'url', { defaultProtocol: 'https' });
  const parts: TextPart[] = [];
  let position = 0;
  for (const { value, href, start, end } of links) {
    if (!WEB_ADDRESS.test(value)) continue;
    parts.push({ text: text.slice(position, start) }, { text: value, href });
    position = end;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text !== '');
}
