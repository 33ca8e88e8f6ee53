import type { Texts } from '../../language';

export const ownThings = {
  posts: { en: 'My posts', de: 'Meine Beiträge', fr: 'Mes publications', it: 'I miei post' },
  noPosts: {
    en: 'You have not posted anything yet',
    de: 'Sie haben noch nichts veröffentlicht',
    fr: 'Vous n’avez encore rien publié',
    it: 'Non ha ancora pubblicato nulla',
  },
  noPostsHint: {
    en: 'Your posts, events, requests and items will be listed here.',
    de: 'Hier finden Sie später Ihre Beiträge, Anlässe, Anfragen und Inserate.',
    fr: 'Vos publications, événements, demandes et annonces apparaîtront ici.',
    it: 'Qui troverà i suoi post, eventi, richieste e annunci.',
  },
  notShown: {
    en: 'Not visible to others',
    de: 'Für andere nicht sichtbar',
    fr: 'Invisible pour les autres',
    it: 'Non visibile agli altri',
  },
  leftBehind: {
    en: 'You are no longer among its readers',
    de: 'Sie gehören nicht mehr zur Leserschaft',
    fr: 'Vous ne faites plus partie de son public',
    it: 'Non fa più parte dei suoi lettori',
  },
  leftBehindHint: {
    en: 'You have moved or left, or the group has closed. You can still edit or delete your post from the menu at the top.',
    de: 'Sie sind umgezogen oder ausgetreten, oder die Gruppe wurde aufgelöst. Im Menü oben können Sie Ihren Beitrag weiterhin bearbeiten oder löschen.',
    fr: 'Vous avez déménagé ou quitté le groupe, ou celui-ci a fermé. Le menu en haut permet toujours de modifier ou de supprimer votre publication.',
    it: 'Ha traslocato o lasciato il gruppo, oppure il gruppo ha chiuso. Dal menu in alto può ancora modificare o eliminare il post.',
  },
  saved: { en: 'Saved', de: 'Merkliste', fr: 'Favoris', it: 'Preferiti' },
  save: {
    en: 'Save for later',
    de: 'Merken',
    fr: 'Ajouter aux favoris',
    it: 'Aggiungi ai preferiti',
  },
  unsave: {
    en: 'Remove from Saved',
    de: 'Aus der Merkliste entfernen',
    fr: 'Retirer des favoris',
    it: 'Rimuovi dai preferiti',
  },
  savedNote: {
    en: 'Added to Saved, under {{tab}}',
    de: 'In Ihrer Merkliste, unter «{{tab}}»',
    fr: 'Ajouté aux favoris, sous {{tab}}',
    it: 'Aggiunto ai preferiti, sotto {{tab}}',
  },
  unsaved: {
    en: 'Removed from Saved',
    de: 'Aus der Merkliste entfernt',
    fr: 'Retiré des favoris',
    it: 'Rimosso dai preferiti',
  },
  gone: {
    en: 'No longer available',
    de: 'Nicht mehr verfügbar',
    fr: 'N’est plus disponible',
    it: 'Non più disponibile',
  },
  nothingSaved: {
    en: 'Nothing saved yet',
    de: 'Noch nichts gemerkt',
    fr: 'Pas encore de favoris',
    it: 'Ancora nessun preferito',
  },
  nothingSavedHint: {
    en: 'Open a post and save it from the menu at the top. Only you see this list.',
    de: 'Öffnen Sie einen Beitrag und wählen Sie oben im Menü «Merken». Diese Liste sehen nur Sie.',
    fr: 'Ouvrez une publication et ajoutez-la depuis le menu en haut. Personne d’autre ne voit cette liste.',
    it: 'Apra un post e lo aggiunga dal menu in alto. Solo lei vede questo elenco.',
  },
} as const satisfies Texts;
