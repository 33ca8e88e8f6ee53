import { dotted } from '@/domain/dotted';
import { momentText } from '@/domain/i18n/dates';
import { sizeText } from '@/domain/i18n/sizes';
import type { Language } from '@/domain/language';
import { plainText } from '@/domain/plainText';
import { postLink } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { excerpt } from '@/domain/text';
import { hasPublicPage, postPagePath } from '@/domain/website/addresses';
import { publicLinkCall } from '@/domain/website/calls';
import { residentCall } from '../core/callable';
import type { ServedFile } from '../core/fileEndpoint';
import type { Context } from '../core/services';
import { transact } from '../core/transaction';
import { translatorFor } from '../core/translator';
import { readOpenPost } from '../postBase/access';
import { ACTIONS, appLinkPage, waysInto } from './appLinkPage';
import { readPublicPost } from './content';
import { qrCodeSvg, richTextHtml } from './html';
import { LANGUAGE_LINKS, languageLinks, renderPage, UNLISTED_HEADERS } from './layout';
import { posterTypeSizes } from './paper';
import { CALENDAR_FILE, fileNameOf } from './postFiles';
import { pageUrl, shownPost, TEXT_AND_CHOICES } from './shownPost';

const PREVIEW_LENGTH = 160;

const STYLE = `
  article > h1 { margin: 4px 0 0; font-size: clamp(18px, 5.9vw, 30px); line-height: 1.2 }
  .fact { font-size: 1.15em; font-weight: 600 }
  img { display: block; width: 100%; max-height: 80vh; margin-top: 16px; border-radius: 12px; object-fit: contain }
  .plain small { display: block; font-weight: 400 }
  .plain, aside .action { color: var(--accent); background: var(--card); border: 1px solid var(--edge) }
  @media screen { article > .author, .fact { font-size: clamp(16px, 4.4vw, 18px) } }
  @media print {
    main { font-size: {{typeSizes.text}}pt }
    article { display: flex; flex-direction: column; min-height: 265mm }
    article > h1 { font-size: {{typeSizes.title}}pt }
    article > .author { font-size: 0.9em }
    .label { font-size: 1.3em }
    img { flex: 1 1 0; min-height: 45mm; max-height: none; margin-bottom: 8px; border-radius: 0 }
    a[href^='tel:'] { white-space: nowrap }
    img ~ img { display: none }
    footer { margin-top: auto; padding-top: 4mm }
    svg { width: 42mm }
  }`;

const CONTENT = `<main>
<article>
<p class="author"><b>{{author}}</b><br><small>{{origin}}</small></p>
{{#label}}<p class="label">{{.}}</p>{{/label}}
<h1>{{heading}}</h1>
{{#facts}}<p class="fact">{{.}}</p>{{/facts}}
{{#firstPicture}}<img src="{{src}}" alt="{{alt}}">{{/firstPicture}}
<div>${TEXT_AND_CHOICES}</div>
{{#documents}}<a class="action plain screen" href="{{href}}" target="_blank">{{name}} <small>{{size}}</small></a>{{/documents}}
{{#date}}<a class="action screen" href="${CALENDAR_FILE}">{{words.addToCalendar}}</a>{{/date}}
{{#morePictures}}<img src="{{src}}" alt="{{alt}}" loading="lazy">{{/morePictures}}
<footer>{{{qrCode}}}{{words.scan}}</footer>
</article>
</main>
<aside class="screen">
${ACTIONS}
<p><small>{{words.print}}</small></p>
<nav>${LANGUAGE_LINKS}</nav>
</aside>
`;

/** Not cached: it takes two reads. A post that is not public looks like one that never was. */
export async function postPage(
  postId: string,
  language: Language,
  context: Context,
): Promise<ServedFile> {
  const post = await readPublicPost(postId, context.now);
  return post
    ? { headers: UNLISTED_HEADERS, body: renderPost(post, language, context) }
    : { ...appLinkPage('notPublic', postLink(postId), language, context.services), status: 404 };
}

function renderPost(post: Post, language: Language, context: Context): string {
  const translator = translatorFor(language);
  const { t } = translator;
  const shown = shownPost(post, language, context);
  const { url, title, label, facts, body, choices } = shown;
  const [firstPicture, ...morePictures] = post.imageUrls.map((stored, index, { length }) => ({
    src: fileNameOf(stored, 'jpg'),
    alt: t('kit.picture', { label: title, position: index + 1, total: length }),
  }));
  const view = {
    ...shown,
    language,
    standsAlone: true,
    title: dotted(label, title),
    preview: {
      url,
      description: dotted(
        post.authorGroup?.name,
        ...facts,
        excerpt(plainText(body), PREVIEW_LENGTH),
      ),
      image: firstPicture && new URL(firstPicture.src, url).href,
    },
    author: post.authorGroup?.name,
    origin: dotted(
      post.authorGroup?.officialFor && t('official.seal'),
      post.municipalityName,
      // Beside the date of an event, a second one would mislead.
      !shown.date && momentText(translator, post.createdAt, 'longDate'),
    ),
    heading: title,
    html: richTextHtml(body),
    firstPicture,
    morePictures,
    documents: post.documents?.map((pdf) => ({
      href: fileNameOf(pdf.url, 'pdf'),
      name: pdf.name,
      size: dotted('PDF', sizeText(translator, pdf.size)),
    })),
    qrCode: qrCodeSvg(url),
    typeSizes: posterTypeSizes(title, [label, ...facts, body, ...choices], !!firstPicture),
    actions: waysInto(postLink(post.id), t, context.services),
    languages: languageLinks(language),
    words: {
      addToCalendar: t('calendars.addOne'),
      scan: t('pages.scan'),
      print: t('pages.printPoster'),
    },
  };
  return renderPage(CONTENT, view, STYLE);
}

export const publicLink = residentCall(publicLinkCall, async ({ postId }, { user, services }) => {
  const post = await transact((tx) => readOpenPost(tx, postId, user));
  refuseUnless(hasPublicPage(post), 'forbidden');
  return { url: pageUrl(services, postPagePath(postId, user.language)) };
});
