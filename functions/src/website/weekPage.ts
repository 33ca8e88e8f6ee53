import { dotted } from '@/domain/dotted';
import { momentText } from '@/domain/i18n/dates';
import type { Language } from '@/domain/language';
import { lastMomentOf } from '@/domain/time/days';
import { weekPagePath } from '@/domain/website/addresses';
import { cachedPage, type Rendered } from '../core/cachedPage';
import type { ServedFile } from '../core/fileEndpoint';
import { weekScope } from '../core/pageCache';
import type { Context } from '../core/services';
import { translatorFor } from '../core/translator';
import { qrCodeSvg } from './html';
import { LANGUAGE_LINKS, languageLinks, renderPage, UNLISTED_HEADERS } from './layout';
import { fittingTwoSheets, WEEK_TYPE_SIZE, type Ranked } from './paper';
import { pageUrl } from './shownPost';
import { readWeek } from './weekContent';
import { sectionsOf, type WeekEntry } from './weekSections';

const STYLE = `
  body { font-size: 18px }
  h1 { margin: 0; font-size: clamp(24px, 8vw, 34px); line-height: 1.2 }
  h1 + p { margin: 4px 0 16px }
  article p { margin-top: 12px }
  article a { font-weight: 700 }
  span { display: block }
  span:first-of-type { color: var(--quiet) }
  .urgent { border: 2px solid var(--warm) }
  @media print {
    body { font-size: ${WEEK_TYPE_SIZE}pt }
    h1 { font-size: 26pt }
    footer { float: right; flex-direction: column; gap: 0; width: 36mm; font-size: 10pt }
    svg { width: 28mm }
    article { clear: both; margin-top: 10pt }
    article > h2:first-child { font-size: 16pt; border-bottom: 1pt solid; break-after: avoid }
    article p { margin-top: 4pt; break-inside: avoid }
    span:first-of-type { display: inline }
    span:first-of-type::before { content: '· ' }
    .urgent { padding: 4pt 8pt }
    .urgent > h2:first-child { border: 0 }
    h2 small { float: right; font-size: 12pt; font-weight: 400; line-height: 20pt }
  }
  @media screen { h2 small { display: none } }`;

const CONTENT = `<main>
<footer>{{{qrCode}}}{{words.scan}}</footer>
<h1>{{title}}</h1>
<p>{{preview.description}}</p>
{{#sections}}
<article{{#isUrgent}} class="urgent"{{/isUrgent}}>
<h2>{{heading}}{{#more}} <small>{{.}}</small>{{/more}}</h2>
{{#entries}}
<p{{^isPrinted}} class="screen"{{/isPrinted}}>{{#time}}{{.}} {{/time}}{{#label}}<b class="label">{{.}}</b> · {{/label}}{{#url}}<a href="{{.}}">{{name}}</a>{{/url}}{{^url}}<b>{{name}}</b>{{/url}} <span>{{details}}</span>{{#text}}<span>{{.}}</span>{{/text}}</p>
{{/entries}}
</article>
{{/sections}}
{{^sections}}<article><p>{{words.nothing}}</p></article>{{/sections}}
</main>
<aside class="screen">
<p><small>{{words.print}}</small></p>
<nav>${LANGUAGE_LINKS}</nav>
</aside>
`;

/** "This week in the village". */
export async function weekPage(
  municipalityId: string,
  language: Language,
  context: Context,
): Promise<ServedFile> {
  const page = { scope: weekScope(municipalityId), name: language, now: context.now };
  const body = await cachedPage(page, () => renderWeek(municipalityId, language, context));
  return { headers: UNLISTED_HEADERS, body };
}

function withPrintedText(entry: WeekEntry): WeekEntry & Ranked {
  const { time, label, name, details, text = '' } = entry;
  return { ...entry, printedText: `${dotted(time, label, name, details)}\n${text}`.trim() };
}

async function renderWeek(
  municipalityId: string,
  language: Language,
  context: Context,
): Promise<Rendered> {
  const translator = translatorFor(language);
  const { t } = translator;
  const week = await readWeek(municipalityId, context.now);
  const sections = sectionsOf(week, translator, context).map((section) => ({
    ...section,
    entries: section.entries.map(withPrintedText),
  }));
  const allEntries = sections.map(({ entries }) => entries);
  const printed = fittingTwoSheets(allEntries);
  const url = pageUrl(context.services, weekPagePath(municipalityId, language));
  const dates = [week.startsAt, lastMomentOf(week)].map((day) =>
    momentText(translator, day, 'longDate'),
  );
  const view = {
    language,
    standsAlone: true,
    title: t('pages.week.of', { municipality: week.municipalityName }),
    preview: { url, description: dates.join(' – ') },
    sections: sections.map(({ entries, ...section }) => {
      const count = entries.filter((entry) => !printed.has(entry)).length;
      return {
        ...section,
        more: count > 0 && t('pages.week.more', { number: count }),
        entries: entries.map((entry) => ({
          ...entry,
          // Whole addresses would be a third of a full week's page.
          url: entry.url?.replace(pageUrl(context.services, ''), '../..'),
          isPrinted: printed.has(entry),
        })),
      };
    }),
    qrCode: qrCodeSvg(url),
    languages: languageLinks(language),
    words: {
      scan: t('pages.week.scan'),
      print: t('pages.week.print'),
      nothing: t('pages.week.nothing'),
    },
  };
  return {
    body: renderPage(CONTENT, view, STYLE),
    validUntil: Math.min(...allEntries.flat().map(({ validUntil = Infinity }) => validUntil)),
  };
}
