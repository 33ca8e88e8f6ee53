import { dotted } from '@/domain/dotted';
import { formatCode, invitationCode, invitationLink } from '@/domain/groups/invitation';
import type { Language } from '@/domain/language';
import { Refusal } from '@/domain/refusal';
import { parseOrRefuse } from '../core/failures';
import type { ServedFile } from '../core/fileEndpoint';
import type { Context } from '../core/services';
import { translatorFor } from '../core/translator';
import { openInvitation } from '../groups/invitations';
import { ACTIONS, downloadActions, openingActions } from './appLinkPage';
import { LANGUAGE_HEADER, languageLinks, renderPage, UNLISTED_HEADERS } from './layout';

const STYLE = `
  .code { font-size: clamp(24px, 8vw, 32px); font-weight: 700; letter-spacing: 0.06em; text-align: center; user-select: all }`;

const CONTENT = `${LANGUAGE_HEADER}
<main>
<h1>{{title}}</h1>
{{#problem}}<article><p>{{.}}</p></article>{{/problem}}
{{#steps}}
<article>
<h2>{{heading}}</h2>
<p>{{text}}</p>
{{#code}}<p class="code">{{.}}</p>{{/code}}
${ACTIONS}
</article>
{{/steps}}
{{#group}}<article><h2>{{name}}</h2><small>{{facts}}</small><p>{{description}}</p></article>{{/group}}
</main>
`;

/** Where an invitation's link and QR code lead, with or without the app. */
export async function invitationPage(
  typed: string,
  language: Language,
  { services, now }: Context,
): Promise<ServedFile> {
  const { t } = translatorFor(language);
  const page = (title: string, view: object): ServedFile => ({
    headers: UNLISTED_HEADERS,
    body: renderPage(
      CONTENT,
      {
        ...view,
        title,
        language,
        languages: languageLinks(language),
        standsAlone: true,
      },
      STYLE,
    ),
  });
  try {
    const code = parseOrRefuse(invitationCode, typed);
    // Tries are limited like every fetch of a page.
    const { name, kind, municipalityName, description } = (await openInvitation(code, [], now))
      .group;
    return page(t('invitations.from', { name }), {
      group: { name, description, facts: dotted(t(`groups.kinds.${kind}`), municipalityName) },
      steps: [
        {
          heading: t('invitations.page.get'),
          text: t('invitations.page.getHint'),
          actions: downloadActions(t, services),
        },
        {
          heading: t('invitations.page.join'),
          text: t('invitations.page.joinHint', { button: t('invitations.have') }),
          code: formatCode(code),
          actions: openingActions(invitationLink(code), t, services),
        },
      ],
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return page(t('invitations.dead'), {
      problem: t(`refusals.${error.code}`, { defaultValue: '' }),
    });
  }
}
