/** Writes the catalogue as one file a language, of which a browser needs only its own. */
const { writeFileSync } = require('node:fs');
const tsx = require('tsx/cjs/api');

const { catalogueOf } = tsx.require('../../domain/i18n/catalogue.ts', __filename);
const texts = tsx.require('../../domain/i18n/texts/index.ts', __filename);
const { LANGUAGES } = tsx.require('../../domain/language.ts', __filename);

for (const language of LANGUAGES) {
  writeFileSync(`${__dirname}/${language}.json`, JSON.stringify(catalogueOf(texts, language)));
}
