import { find } from 'linkifyjs';

export interface TextPart {
  text: string;
  /** Where the part leads: to `http:`, `https:`, `mailto:` or `tel:`, and nowhere else. */
  href?: string;
}

interface Link {
  href: string;
  start: number;
  end: number;
}

const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;
/** With `?` or `%`, an address could bring a hidden recipient or text into the mail. */
const MAIL_ADDRESS = /^[^?%&#:]+$/;

/**
 * What ends an address, although linkify takes it for a part: quotation marks, an apostrophe that
 * is not within a word, an ellipsis, a long dash, and spaces without width.
 */
const CLOSING_MARKS = /[«»‹›„“”‚‘…—\u200B-\u200F\u2060\uFEFF]|’(?!\p{L})/gu;

// Only the usual groupings count, so that no date, amount or IBAN is taken for a number.
const SWISS_PREFIX = /(?:\+|00)41 ?(?:\(0\) ?)?|0/.source;
const SUBSCRIBER = /[2-9]\d(?: ?\/ ?|[ .-])?\d{3}[ .-]?\d\d[ .-]?\d\d/.source;
const SERVICE = /[89]\d\d(?:(?: \d{3}){2}|(?: \d\d){3})/.source;
const ABROAD = /\+(?!41)[1-9]\d{0,2}(?: ?\(0\))?(?: ?\d){8,11}/.source;
const PHONE_NUMBER = new RegExp(
  `(?<![\\w+]|\\d[./-])(?:(?:${SWISS_PREFIX})(${SUBSCRIBER}|${SERVICE})|${ABROAD})(?!\\w|[.-]\\d)`,
  'g',
);

/** A text cut into its web addresses, e-mail addresses, phone numbers and what lies between them. */
export function splitAtLinks(text: string): TextPart[] {
  return cutAt(text, addressesIn(text)).flatMap((part) =>
    part.href ? part : cutAt(part.text, phoneNumbersIn(part.text)),
  );
}

function addressesIn(text: string): Link[] {
  // Most texts have none, and linkify builds large tables at its first use.
  if (!/:\/\/|www\.|@/i.test(text)) return [];
  return find(text.replace(CLOSING_MARKS, ' '), { defaultProtocol: 'https' }).filter(
    ({ type, value }) => (type === 'email' ? MAIL_ADDRESS : WEB_ADDRESS).test(value),
  );
}

function phoneNumbersIn(text: string): Link[] {
  const matches = text.replace(/[\u00A0\u2009\u202F]/g, ' ').matchAll(PHONE_NUMBER);
  return [...matches].map(({ 0: written, 1: swiss, index }) => ({
    href: `tel:+${(swiss ? `41${swiss}` : written).replace(/\(0\)|\D/g, '')}`,
    start: index,
    end: index + written.length,
  }));
}

function cutAt(text: string, links: Link[]): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const { href, start, end } of links) {
    parts.push({ text: text.slice(position, start) }, { text: text.slice(start, end), href });
    position = end;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text !== '');
}
