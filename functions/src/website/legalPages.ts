import type { TFunction } from 'i18next';
import type { Operator } from '@/domain/deployment';
import {
  clauseOf,
  operatorClause,
  privacyClauses,
  ruleClauses,
  type Clause,
} from '@/domain/i18n/legal';
import type { Language } from '@/domain/language';
import { translatorFor } from '../core/translator';
import { LANGUAGE_HEADER, languageLinks, renderPage } from './layout';

const EVERYDAY_RULES = ['honest', 'kind', 'private', 'local'] as const;
const EFFECTS_OF_DELETION = ['gone', 'ends', 'closes', 'stays'] as const;

interface Article extends Partial<Clause> {
  points?: string[];
}

function rulesArticles(t: TFunction, operator: Operator): Article[] {
  const points = EVERYDAY_RULES.map((rule) => t(`onboarding.rules.${rule}`));
  return [{ title: t('onboarding.rules.question'), points }, ...ruleClauses(t, operator)];
}

function deletionArticles(t: TFunction, operator: Operator): Article[] {
  const way = [t('tabs.village'), t('settings.title'), t('account.deletion.title')];
  const points = EFFECTS_OF_DELETION.map((effect) => t(`account.deletion.${effect}`));
  return [
    clauseOf(t, 'withoutApp', operator),
    { title: t('legal.inApp'), text: way.join(' › ') },
    { title: t('legal.effects'), points },
    clauseOf(t, 'after', operator),
  ];
}

/** Store listings link to these names. */
export const LEGAL_PAGES = [
  { name: 'rules', title: 'legal.rules', articlesOf: rulesArticles },
  { name: 'privacy', title: 'legal.privacy', articlesOf: privacyClauses },
  { name: 'delete-account', title: 'account.deletion.title', articlesOf: deletionArticles },
] as const;

const CONTENT = `${LANGUAGE_HEADER}
<main>
<h1>{{heading}}</h1>
{{#articles}}
<article>
<h2>{{title}}</h2>
{{#text}}<p>{{.}}</p>{{/text}}
{{#points.length}}<ul>{{#points}}<li>{{.}}</li>{{/points}}</ul>{{/points.length}}
</article>
{{/articles}}
</main>
<nav>
{{#otherPages}}
<a href="../{{name}}/{{language}}">{{label}}</a>
{{/otherPages}}
</nav>
`;

export function renderLegalPage(
  page: (typeof LEGAL_PAGES)[number],
  language: Language,
  operator: Operator,
): string {
  const { t } = translatorFor(language);
  const otherPages = LEGAL_PAGES.filter((other) => other !== page);
  return renderPage(CONTENT, {
    language,
    title: `${t(page.title)} · Tilia`,
    standsAlone: true,
    heading: t(page.title),
    articles: [...page.articlesOf(t, operator), operatorClause(t, operator)],
    languages: languageLinks(language),
    otherPages: otherPages.map(({ name, title }) => ({ name, label: t(title) })),
  });
}
