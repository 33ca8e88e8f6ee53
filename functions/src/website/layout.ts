import Mustache from 'mustache';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';

interface View extends Record<string, unknown> {
  language: Language;
  title: string;
  /** Unlike a page inside a group's website, it is centred and follows dark mode. */
  standsAlone?: boolean;
}

/** The policy lets no script run, and nothing load from elsewhere. */
export const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
};

const LAYOUT = `<!doctype html>
<html lang="{{language}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>
  :root { --ground: #fff; --card: #fff; --edge: #e6defb; --text: #1a1730; --quiet: #5b6170; --accent: #7c3aed }
  body { margin: 0 auto; padding: 16px; font: 16px/1.5 system-ui, sans-serif; color: var(--text); background: var(--ground); overflow-wrap: anywhere }
  h1 { margin: 0 0 16px; font-size: clamp(20px, 6.5vw, 24px) }
  main > h2 { margin: 24px 0 8px; font-size: 13px; letter-spacing: 0.06em; text-transform: uppercase; color: var(--accent) }
  article { margin-bottom: 12px; padding: 16px; border: 1px solid var(--edge); border-radius: 16px; background: var(--card) }
  article > :first-child { margin: 0; font-size: 18px }
  small { font-size: 14px; color: var(--quiet) }
  p { margin: 8px 0 0; white-space: pre-line }
  ul { margin: 0; padding-left: 20px }
  li { margin-top: 8px }
  {{#standsAlone}}
  :root { --ground: #f5f3ff; color-scheme: light dark }
  @media screen and (prefers-color-scheme: dark) {
    :root { --ground: #080815; --card: #1a1a38; --edge: #36315f; --text: #f1f0ff; --quiet: #9490c0; --accent: #a78bfa }
  }
  body { max-width: 640px }
  header, nav { display: flex; flex-wrap: wrap; column-gap: 16px; margin-bottom: 8px; font-size: 14px }
  header strong { width: 100%; font-size: 32px; color: var(--accent) }
  a { padding: 12px 0; color: var(--accent) }
  a[aria-current] { color: inherit; text-decoration: none }
  {{/standsAlone}}
</style>
{{> content}}
</html>
`;

/** For a page whose address ends in its language. Its view needs `languages`. */
export const LANGUAGE_HEADER = `<header>
<strong>Tilia</strong>
{{#languages}}
<a href="{{code}}" lang="{{code}}"{{#isCurrent}} aria-current="true"{{/isCurrent}}>{{label}}</a>
{{/languages}}
</header>`;

export function languageLinks(current: Language): object[] {
  return LANGUAGES.map((code) => ({
    code,
    label: LANGUAGE_NAMES[code],
    isCurrent: code === current,
  }));
}

/** A page around `content`, which is a Mustache template for the same view. */
export function renderPage(content: string, view: View): string {
  return Mustache.render(LAYOUT, view, { content });
}
