import { legal } from '@/domain/i18n/texts';
import { LANGUAGES } from '@/domain/language';
import { publicPages } from '@/functions/src/website/publicPages';
import { server } from '../support/server';

const operator = () => ({ name: 'Thal <script>', contact: 'help@example.org' });
const fetchPage = (path) => publicPages.answer({ ...server.services, operator }, path);

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([
    ['rules', ['forbidden', 'consequences', 'children', 'reporting']],
    ['privacy', ['held', 'seen', 'purpose', 'where', 'rights', 'after']],
    ['delete-account', ['withoutApp', 'after']],
  ])('%s has its clauses and the operator, and no script', async (name, clauses) => {
    const { status, headers, body } = await fetchPage(`/${name}/${language}`);
    expect(status).toBe(200);
    expect(body).toContain(`<html lang="${language}">`);
    for (const clause of clauses) expect(body).toContain(legal[clause].title[language]);
    expect(body).toContain('Thal &lt;script&gt;\nhelp@example.org');
    expect(body).not.toMatch(/<script|\{\{|undefined/);
    expect(headers['Content-Security-Policy']).toContain("default-src 'none'");
  });
});
