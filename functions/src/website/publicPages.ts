import { id } from '@/domain/fields';
import { isLanguage } from '@/domain/language';
import { refuseUnless } from '@/domain/refusal';
import { PAGES_FUNCTION } from '@/domain/website/addresses';
import { fileEndpoint } from '../core/fileEndpoint';
import { appLinkPage } from './appLinkPage';
import { invitationPage } from './invitationPage';
import { PAGE_HEADERS } from './layout';
import { LEGAL_PAGES, renderLegalPage } from './legalPages';
import { postFile } from './postFiles';
import { postPage } from './postPage';
import { weekPage } from './weekPage';

/** See docs/public-pages.md. A path is read from its end, since its start differs by host. */
export const publicPages = fileEndpoint(PAGES_FUNCTION, async (path, context) => {
  const [file = '', name = '', kind, prefix] = path.split('/').reverse();
  if (kind === 'invitation' && isLanguage(file)) return invitationPage(name, file, context);
  refuseUnless(id.safeParse(name).success, 'notFound');
  if (kind === 'post' && !isLanguage(file)) return postFile(name, file, context);

  refuseUnless(isLanguage(file), 'notFound');
  if (prefix === 'open' && (kind === 'post' || kind === 'group')) {
    return appLinkPage(kind, `/${kind}/${name}`, file, context.services);
  }
  if (kind === 'post') return postPage(name, file, context);
  if (kind === 'week') return weekPage(name, file, context);

  const page = LEGAL_PAGES.find((one) => one.name === name);
  refuseUnless(page, 'notFound');
  return { headers: PAGE_HEADERS, body: renderLegalPage(page, file, context.services.operator()) };
});
