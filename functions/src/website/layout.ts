import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';
import { fill } from './html';

interface View extends Record<string, unknown> {
  language: Language;
  title: string;
  /** Unlike a page inside a group's website, it is centred and follows dark mode. */
  standsAlone?: boolean;
  /** What WhatsApp and others show of a link, beside the title. */
  preview?: { description: string; url?: string; image?: string };
}

/** The policy lets no script run, and nothing load from elsewhere. */
export const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:",
  'Referrer-Policy': 'no-referrer',
};

/** A search engine's copy would outlive the page, and give away an address that is a secret. */
export const NO_INDEX = { 'X-Robots-Tag': 'noindex' };
export const UNLISTED_HEADERS = { ...PAGE_HEADERS, ...NO_INDEX };

const LAYOUT = `<!doctype html>
<html lang="{{language}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
{{! Without an icon, a browser asks the host for one and gets a 404. }}
<link rel="icon" href="data:,">
{{#preview}}
<meta property="og:type" content="website">
<meta property="og:site_name" content="Tilia">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{description}}">
{{#url}}<meta property="og:url" content="{{.}}">{{/url}}
{{#image}}<meta property="og:image" content="{{.}}">{{/image}}
{{/preview}}
<style>
  :root { --ground: #fff; --card: #fff; --edge: #e6defb; --text: #1a1730; --quiet: #5b6170; --accent: #7c3aed; --warm: #b43c0b }
  body { margin: 0 auto; padding: 16px; font: 16px/1.5 system-ui, sans-serif; color: var(--text); background: var(--ground); overflow-wrap: anywhere }
  h1 { margin: 0 0 16px; font-size: clamp(20px, 6.5vw, 24px) }
  main > h2 { margin: 24px 0 8px; font-size: 13px; letter-spacing: 0.06em; text-transform: uppercase; color: var(--accent) }
  article { margin-bottom: 12px; padding: 16px; border: 1px solid var(--edge); border-radius: 16px; background: var(--card) }
  article > :first-child { margin: 0; font-size: 18px }
  small { font-size: 14px; color: var(--quiet) }
  p { margin: 8px 0 0; white-space: pre-line }
  ul, ol { margin: 0; padding-left: 1.8em }
  li { margin-top: 8px }
  a { color: var(--accent) }
  .label { font-weight: 700; color: var(--warm) }
  {{#standsAlone}}
  :root { --ground: #f5f3ff; color-scheme: light dark }
  @media screen and (prefers-color-scheme: dark) {
    :root { --ground: #080815; --card: #1a1a38; --edge: #36315f; --text: #f1f0ff; --quiet: #9490c0; --accent: #a78bfa; --warm: #fb923c }
  }
  body { max-width: 640px }
  header, nav { display: flex; flex-wrap: wrap; column-gap: 16px; margin-bottom: 8px; font-size: 14px }
  header strong { width: 100%; font-size: 32px; color: var(--accent) }
  header a, nav a { padding: 12px 0 }
  a[aria-current] { color: inherit; text-decoration: none }
  .action { display: block; margin-top: 12px; padding: 14px 16px; border-radius: 12px; text-align: center; font-weight: 600; text-decoration: none; color: #fff; background: #7c3aed }
  footer { display: none }
  @page { size: A4; margin: 14mm }
  @media print {
    :root { --ground: #fff; --text: #000; --quiet: #000; --accent: #000; color-scheme: light }
    body { max-width: none; padding: 0; line-height: 1.3 }
    article { margin: 0; padding: 0; border: 0; border-radius: 0 }
    li { margin-top: 0.15em }
    a { text-decoration: none }
    footer { display: flex; align-items: center; gap: 4mm; font-size: 14pt; break-inside: avoid }
    svg { flex: none }
    .screen { display: none }
  }
  {{/standsAlone}}
{{> style}}
</style>
{{> content}}
</html>
`;

/** For a page whose address ends in its language. Its view needs `languages`. */
export const LANGUAGE_LINKS = `{{#languages}}
<a href="{{code}}" lang="{{code}}"{{#isCurrent}} aria-current="true"{{/isCurrent}}>{{label}}</a>
{{/languages}}`;

export const LANGUAGE_HEADER = `<header><strong>Tilia</strong>${LANGUAGE_LINKS}</header>`;

export function languageLinks(current: Language): object[] {
  return LANGUAGES.map((code) => ({
    code,
    label: LANGUAGE_NAMES[code],
    isCurrent: code === current,
  }));
}

/** A page around `content` with its `style`, which are Mustache templates for the same view. */
export function renderPage(content: string, view: View, style = ''): string {
  return fill(LAYOUT, view, { content, style });
}
