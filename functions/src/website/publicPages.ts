import { isLanguage } from '@/domain/language';
import { refuseUnless } from '@/domain/refusal';
import { fileEndpoint } from '../core/fileEndpoint';
import { PAGE_HEADERS } from './layout';
import { LEGAL_PAGES, renderLegalPage } from './legalPages';

/** Serves `/<page>/<language>`. Every page that needs no key shares this one function. */
export const publicPages = fileEndpoint('pages', async (path, { services }) => {
  const [name, language] = path.split('/').slice(-2);
  const page = LEGAL_PAGES.find((one) => one.name === name);
  refuseUnless(page && isLanguage(language), 'notFound');
  return { headers: PAGE_HEADERS, body: renderLegalPage(page, language, services.operator()) };
});
