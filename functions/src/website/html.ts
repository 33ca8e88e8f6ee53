import Mustache from 'mustache';
import { encode } from 'uqr';
import { parseRichText, type Block, type Span } from '@/domain/richText';

/** Slashes stay, since not every app that draws a link's preview decodes them. */
export function escapeHtml(text: string): string {
  return Mustache.escape(text).replaceAll('&#x2F;', '/');
}

export function fill(template: string, view: object, partials?: Record<string, string>): string {
  return Mustache.render(template, view, partials, { escape: escapeHtml });
}

export function richTextHtml(text: string): string {
  return parseRichText(text).map(blockHtml).join('');
}

function blockHtml(block: Block): string {
  if (block.kind === 'paragraph') return `<p>${spansHtml(block.spans)}</p>`;
  const tag = block.kind === 'bullets' ? 'ul' : 'ol';
  const items = block.items.map(
    ({ number, spans }) => `<li${number ? ` value="${number}"` : ''}>${spansHtml(spans)}</li>`,
  );
  return `<${tag}>${items.join('')}</${tag}>`;
}

function spansHtml(spans: Span[]): string {
  return spans
    .map(({ text, isBold, href }) => {
      const plain = escapeHtml(text).replaceAll('\n', '<br>');
      const words = isBold ? `<b>${plain}</b>` : plain;
      return href ? `<a href="${escapeHtml(href)}" target="_blank">${words}</a>` : words;
    })
    .join('');
}

/** One stroke for each run of dark modules. The library's own SVG would outweigh the page. */
export function qrCodeSvg(url: string): string {
  const { data, size } = encode(url, { border: 4 });
  const rows = data.map((row, y) => {
    const runs = [
      ...row
        .map(Number)
        .join('')
        .matchAll(/(0+)(1+)/g),
    ];
    const strokes = runs.map(([, light = '', dark = '']) => `m${light.length} 0h${dark.length}`);
    return `M0 ${y}.5${strokes.join('')}`;
  });
  return `<svg viewBox="0 0 ${size} ${size}" aria-hidden="true"><path stroke="#000" d="${rows.join('')}"/></svg>`;
}
