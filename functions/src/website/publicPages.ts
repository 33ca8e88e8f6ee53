import { isLanguage } from '@/domain/language';
import { refuseUnless } from '@/domain/refusal';
import { fileEndpoint } from '../core/fileEndpoint';
import { invitationPage } from './invitationPage';
import { PAGE_HEADERS } from './layout';
import { LEGAL_PAGES, renderLegalPage } from './legalPages';

/** Serves `/<page>/<language>` and `/invitation/<code>/<language>`. */
export const publicPages = fileEndpoint('pages', async (path, context) => {
  const [language, name = '', parent] = path.split('/').reverse();
  refuseUnless(isLanguage(language), 'notFound');
  if (parent === 'invitation') return invitationPage(name, language, context);
  const page = LEGAL_PAGES.find((one) => one.name === name);
  refuseUnless(page, 'notFound');
  return {
    headers: PAGE_HEADERS,
    body: renderLegalPage(page, language, context.services.operator()),
  };
});
