import type { Texts } from '../../language';

export const guests = {
  guest: { en: 'Guest', de: 'Gast', fr: 'Invité·e', it: 'Ospite' },
  otherRegion: {
    en: 'Another region',
    de: 'Andere Region',
    fr: 'Autre région',
    it: 'Altra regione',
  },
  fromElsewhere: {
    en: 'A member from another region',
    de: 'Ein Mitglied aus einer anderen Region',
    fr: 'Un membre d’une autre région',
    it: 'Un membro di un’altra regione',
  },
  invitationHint: {
    en: 'Has a club or the municipality invited you? Then you can join as a guest, wherever you live.',
    de: 'Hat ein Verein oder die Gemeinde Sie eingeladen? Dann können Sie als Gast mitmachen, wo immer Sie wohnen.',
    fr: 'Vous avez une invitation d’une société ou de la commune\u00a0? Vous pouvez alors participer où que vous habitiez.',
    it: 'Ha un invito di un’associazione o del comune? Allora può partecipare come ospite, ovunque abiti.',
  },
  joinQuestion: {
    en: 'Do you live outside the region?',
    de: 'Wohnen Sie ausserhalb der Region?',
    fr: 'Habitez-vous hors de la région\u00a0?',
    it: 'Abita fuori dalla regione?',
  },
  joinHint: {
    en: 'Tilia does not serve {{postalCode}}. As a guest, you take part in “{{name}}”, without the village’s feed and market.',
    de: 'In {{postalCode}} gibt es Tilia nicht. Als Gast machen Sie bei «{{name}}» mit, ohne die Beiträge und den Markt des Dorfs.',
    fr: 'Tilia ne dessert pas le {{postalCode}}. Votre invitation vous ouvre «\u00a0{{name}}\u00a0», sans le fil ni le marché du village.',
    it: 'Tilia non serve il {{postalCode}}. Come ospite partecipa a «{{name}}», senza le novità e il mercato del paese.',
  },
  join: {
    en: 'Join as a guest',
    de: 'Als Gast mitmachen',
    fr: 'Participer sur invitation',
    it: 'Partecipa come ospite',
  },
  explanation: {
    en: 'As a guest, you see what happens in your groups. If you move into the region, tell Tilia in the settings.',
    de: 'Als Gast sehen Sie, was in Ihren Gruppen läuft. Wenn Sie in die Region ziehen, melden Sie es in den Einstellungen.',
    fr: 'Votre invitation vous montre la vie de vos groupes. Si vous emménagez dans la région, indiquez-le dans les réglages.',
    it: 'Come ospite vede ciò che succede nei suoi gruppi. Se si trasferisce nella regione, lo indichi nelle impostazioni.',
  },
  waiting: {
    en: 'Waiting for approval',
    de: 'Wartet auf Aufnahme',
    fr: 'En attente d’accord',
    it: 'In attesa di approvazione',
  },
  noGroups: {
    en: 'You are in no group at present',
    de: 'Sie sind zurzeit in keiner Gruppe',
    fr: 'Vous n’êtes dans aucun groupe pour l’instant',
    it: 'Al momento non è in nessun gruppo',
  },
  noGroupsHint: {
    en: 'Posts and events appear here once a group has let you in.',
    de: 'Beiträge und Anlässe erscheinen hier, sobald eine Gruppe Sie aufgenommen hat.',
    fr: 'Les publications et les événements paraîtront ici dès votre entrée dans un groupe.',
    it: 'Post ed eventi appariranno qui appena farà parte di un gruppo.',
  },
  feedHint: {
    en: 'What your groups write appears here.',
    de: 'Hier erscheint, was Ihre Gruppen schreiben.',
    fr: 'Ce qu’écrivent vos groupes paraît ici.',
    it: 'Qui appare ciò che scrivono i suoi gruppi.',
  },
  searchHint: {
    en: 'Find the posts and events of your groups. Part of a word is enough.',
    de: 'Finden Sie Beiträge und Anlässe Ihrer Gruppen. Ein Wortteil genügt.',
    fr: 'Trouvez les publications et les événements de vos groupes. Une partie d’un mot suffit.',
    it: 'Trovi i post e gli eventi dei suoi gruppi. Basta una parte di una parola.',
  },
  returnByInvitation: {
    en: 'To return, you need an invitation.',
    de: 'Für eine Rückkehr brauchen Sie eine Einladung.',
    fr: 'Pour revenir, il vous faudra une invitation.',
    it: 'Per tornare le servirà un invito.',
  },
  moveHint: {
    en: 'You then see the whole village, and your groups stay. You are listed among the neighbours only if you switch that on.',
    de: 'Sie sehen dann das ganze Dorf, und Ihre Gruppen bleiben. Unter «Nachbarschaft» stehen Sie erst, wenn Sie das einschalten.',
    fr: 'Vous verrez tout le village, et vos groupes restent. Vous ne figurerez dans la liste des voisins que si vous l’activez.',
    it: 'Vedrà tutto il paese e i suoi gruppi restano. Figurerà nel vicinato solo se lo attiva.',
  },
} as const satisfies Texts;
