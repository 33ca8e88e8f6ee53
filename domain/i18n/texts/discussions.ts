import type { Texts } from '../../language';

export const discussions = {
  type: {
    name: { en: 'Discussion', de: 'Diskussion', fr: 'Discussion', it: 'Discussione' },
    exampleTitle: {
      en: 'A safe way to school',
      de: 'Sicherer Schulweg',
      fr: 'Le chemin de l’école',
      it: 'Il percorso casa-scuola',
    },
  },
} as const satisfies Texts;
