import type { Texts } from '../../language';

export const update = {
  title: {
    en: 'Please update Tilia',
    de: 'Bitte aktualisieren Sie Tilia',
    fr: 'Veuillez mettre Tilia à jour',
    it: 'Aggiorni Tilia, per favore',
  },
  hint: {
    en: 'This version is too old. The new one is free in your phone’s app store. You stay signed in, and your drafts are kept.',
    de: 'Diese Version ist zu alt. Die neue erhalten Sie gratis im App-Store Ihres Handys. Sie bleiben angemeldet, und Ihre Entwürfe bleiben erhalten.',
    fr: 'Cette version est trop ancienne. La nouvelle est gratuite dans la boutique d’applications de votre téléphone. Votre session et vos brouillons sont conservés.',
    it: 'Questa versione è troppo vecchia. Quella nuova è gratuita nell’app store del suo telefono. Il suo accesso e le sue bozze restano salvati.',
  },
  action: {
    en: 'Update now',
    de: 'Jetzt aktualisieren',
    fr: 'Mettre à jour',
    it: 'Aggiorna ora',
  },
} satisfies Texts;
