import { compile } from 'html-to-text';
import { tidy } from '@/domain/text';

/** Only common tags count, so that "<anna@example.org>" and "<Name>" do not make a text HTML. */
const MARKUP =
  /<\/?(?:a|b|br|div|em|font|h[1-6]|html|i|img|li|p|span|strong|table|u)(?:\s[^<>]*)?\/?>|&(?:[a-z]{2,8}|#x?[\da-f]{2,6});/i;
const NO_TAG = /<(?!!|\/?[a-z][\w:-]*(?:\s|\/?>))/gi;
const BREAKING_TAG = /<(?:br|p|div)[\s/>]/i;

/** Far more than the markup around the longest text that a post takes. */
const MAX_HTML_LENGTH = 200_000;

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
  ],
});

/** Google and many websites write HTML where the format wants text. A link keeps its address. */
export function plainText(text: string): string {
  const start = text.slice(0, MAX_HTML_LENGTH);
  if (!MARKUP.test(start)) return text;
  const html = start.replace(NO_TAG, '&lt;');
  return tidy(convert(BREAKING_TAG.test(html) ? html : html.replaceAll('\n', '<br>')));
}
