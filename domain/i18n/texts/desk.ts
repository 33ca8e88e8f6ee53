import type { Texts } from '../../language';

export const desk = {
  chooseChat: {
    en: 'Choose a chat from the list',
    de: 'Wählen Sie einen Chat aus der Liste',
    fr: 'Choisissez une conversation dans la liste',
    it: 'Scelga una chat dall’elenco',
  },
  chooseCase: {
    en: 'Choose a case from the list',
    de: 'Wählen Sie einen Fall aus der Liste',
    fr: 'Choisissez un cas dans la liste',
    it: 'Scelga un caso dall’elenco',
  },
  stay: {
    en: 'Stay signed in',
    de: 'Angemeldet bleiben',
    fr: 'Garder ma session ouverte',
    it: 'Mantieni l’accesso',
  },
  stayHint: {
    en: 'Only on a device that nobody else uses. Otherwise, closing Tilia signs you out and discards your drafts.',
    de: 'Nur auf einem Gerät, das sonst niemand benutzt. Andernfalls werden Sie beim Schliessen von Tilia abgemeldet, und Ihre Entwürfe werden verworfen.',
    fr: 'Seulement sur un appareil que personne d’autre n’utilise. Sinon, fermer Tilia vous déconnecte et supprime vos brouillons.',
    it: 'Solo su un dispositivo che non usa nessun altro. Altrimenti, chiudendo Tilia la sessione termina e le Sue bozze vengono eliminate.',
  },
  updateHint: {
    en: 'This version is too old. Loading the page again brings the new one, and keeps your drafts.',
    de: 'Diese Version ist zu alt. Laden Sie die Seite neu, um die neue zu erhalten. Ihre Entwürfe bleiben erhalten.',
    fr: 'Cette version est trop ancienne. Rechargez la page pour obtenir la nouvelle. Vos brouillons sont conservés.',
    it: 'Questa versione è troppo vecchia. Ricarichi la pagina per avere quella nuova. Le Sue bozze restano salvate.',
  },
  wrongFile: {
    en: '“{{name}}” can’t be added here.',
    de: '«{{name}}» lässt sich hier nicht hinzufügen.',
    fr: '« {{name}} » ne peut pas être ajouté ici.',
    it: '«{{name}}» non può essere aggiunto qui.',
  },
  tooManyPhotos: {
    en: 'There is no room for further photos.',
    de: 'Für weitere Fotos hat es keinen Platz.',
    fr: 'Il n’y a plus de place pour d’autres photos.',
    it: 'Non c’è spazio per altre foto.',
  },
} as const satisfies Texts;
