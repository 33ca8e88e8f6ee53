import type { TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import type { ServedFile } from '../core/fileEndpoint';
import type { ServerServices } from '../core/services';
import { translatorFor } from '../core/translator';
import { LANGUAGE_HEADER, languageLinks, renderPage, UNLISTED_HEADERS } from './layout';

interface Action {
  label: string;
  href: string;
}

/** A template for `actions`. */
export const ACTIONS =
  '{{#actions}}<a class="action" href="{{href}}" target="_top">{{label}}</a>{{/actions}}';

/** The ways to a route of the app that this installation offers. */
export function openingActions(route: string, t: TFunction, services: ServerServices): Action[] {
  const inApp = { label: t('invitations.page.open'), href: `tilia:/${route}` };
  const webUrl = services.webUrl?.();
  return webUrl
    ? [inApp, { label: t('pages.openInBrowser'), href: new URL(route, webUrl).href }]
    : [inApp];
}

export function downloadActions(t: TFunction, services: ServerServices): Action[] {
  const href = services.downloadUrl?.();
  return href ? [{ label: t('invitations.page.download'), href }] : [];
}

export function waysInto(route: string, t: TFunction, services: ServerServices): Action[] {
  return [...openingActions(route, t, services), ...downloadActions(t, services)];
}

const CONTENT = `${LANGUAGE_HEADER}
<main>
<article>
<h1>{{title}}</h1>
<p>{{preview.description}}</p>
${ACTIONS}
</article>
</main>
`;

/** Where a shared link leads. It reads nothing, so it cannot tell whether its subject exists. */
export function appLinkPage(
  subject: 'post' | 'group' | 'notPublic',
  route: string,
  language: Language,
  services: ServerServices,
): ServedFile {
  const { t } = translatorFor(language);
  return {
    headers: UNLISTED_HEADERS,
    body: renderPage(CONTENT, {
      language,
      title: t(`pages.linkTo.${subject}`),
      preview: { description: t('pages.linkHint') },
      standsAlone: true,
      languages: languageLinks(language),
      actions: waysInto(route, t, services),
    }),
  };
}
