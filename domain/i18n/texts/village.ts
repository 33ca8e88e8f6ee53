import type { Texts } from '../../language';

export const village = {
  myRegion: { en: 'My region', de: 'Meine Region', fr: 'Ma région', it: 'La mia regione' },
  selected: {
    en: '{{selected, number}} of {{all, number}} municipalities',
    de: '{{selected, number}} von {{all, number}} Gemeinden',
    fr: 'Communes\u00a0: {{selected, number}} sur {{all, number}}',
    it: 'Comuni: {{selected, number}} su {{all, number}}',
  },
  myRegionHint: {
    en: 'Choose the municipalities whose posts you see. Posts of your groups always show.',
    de: 'Wählen Sie, aus welchen Gemeinden Sie Beiträge sehen. Beiträge Ihrer Gruppen erscheinen immer.',
    fr: 'Choisissez les communes dont vous voyez les publications. Celles de vos groupes s’affichent toujours.',
    it: 'Scelga i comuni di cui vuole vedere i post. Quelli dei suoi gruppi compaiono sempre.',
  },
  allOn: { en: 'All', de: 'Alle', fr: 'Toutes', it: 'Tutti' },
  onlyHome: { en: 'Only mine', de: 'Nur meine', fr: 'Seulement la mienne', it: 'Solo il mio' },
  homeAlwaysOn: {
    en: 'Your home is always on',
    de: 'Ihre Wohngemeinde ist immer dabei',
    fr: 'Votre commune est toujours incluse',
    it: 'Il suo comune è sempre incluso',
  },
} as const satisfies Texts;
