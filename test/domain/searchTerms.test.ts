import { hasWords, termsOf, termsToFind } from '@/domain/searchTerms';

test.each([
  ['velo', 'Kindervelo'],
  ['honig', 'Waldhonig'],
  ['wasser', 'Trinkwasser'],
  ['versammlung', 'Gemeindeversammlung'],
  ['haus', 'Rathausplatz'],
  ['rad', 'Fahrrad'],
  ['ebike', 'E-Bike'],
  ['e-bike', 'Ebike'],
  ['skiclub', 'Ski-Club'],
  ['ski-club', 'Skiclub'],
  ['Katzen', 'Katze'],
  ['Katze', 'Katzen'],
  ['Velos', 'Velo'],
  ['Velos', 'Kindervelo'],
  ['Stühle', 'Stuhl'],
  ['Buch', 'Bücher'],
  ['Fahrräder', 'Fahrrad'],
  ['Eier', 'Ei'],
  ['chevaux', 'Cheval'],
  ['journal', 'Journaux'],
  ['jeux', 'Jeu'],
  ['gatti', 'Gatto'],
  ['sedia', 'Sedie'],
  ['giochi', 'Gioco'],
  ['puppies', 'Puppy'],
  ['boxes', 'Box'],
  ['zuerich', 'Zürich'],
  ['Zürich', 'Zuerich'],
  ['ersatz', 'Autoersatzteil'],
  ['un vélo pour enfant', 'Vélo d’enfant'],
  ['велосипед', 'Велосипед'],
])('%s finds %s', (typed, text) => {
  expect(Object.keys(termsOf(text))).toEqual(expect.arrayContaining(termsToFind(typed)));
  expect(hasWords(text, typed)).toBe(true);
});

test.each([
  ['Leiter', 'Anleitung'],
  ['Karte', 'Kartoffel'],
  ['eis', 'Preise'],
  ['ei', 'Brei'],
  ['velo bern', 'Kindervelo'],
])('%s does not find %s', (typed, text) => {
  expect(hasWords(text, typed)).toBe(false);
});
