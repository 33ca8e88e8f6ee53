import type { Texts } from '../../language';

export const account = {
  account: { en: 'Account', de: 'Konto', fr: 'Compte', it: 'Account' },
  export: {
    en: 'Export my data',
    de: 'Meine Daten exportieren',
    fr: 'Exporter mes données',
    it: 'Esporta i miei dati',
  },
  move: {
    title: {
      en: 'I have moved',
      de: 'Ich bin umgezogen',
      fr: 'J’ai déménagé',
      it: 'Ho traslocato',
    },
    question: {
      en: 'Do you now live in {{name}}?',
      de: 'Wohnen Sie jetzt in {{name}}?',
      fr: 'Habitez-vous désormais {{name, atPlace}} ?',
      it: 'Ora abita a {{name}}?',
    },
    hint: {
      en: 'You can change your home once a month. Your groups stay.',
      de: 'Sie können Ihren Wohnort einmal im Monat ändern. Ihre Gruppen bleiben.',
      fr: 'Vous pouvez changer de domicile une fois par mois. Vos groupes restent.',
      it: 'Può cambiare domicilio una volta al mese. I suoi gruppi restano.',
    },
    next: {
      en: 'You can move to another municipality from {{moment}}.',
      de: 'Eine andere Gemeinde können Sie ab {{moment}} wählen.',
      fr: 'Vous pourrez choisir une autre commune dès le {{moment}}.',
      it: 'Potrà scegliere un altro comune da {{moment}}.',
    },
    confirm: {
      en: 'Yes, I live there',
      de: 'Ja, dort wohne ich',
      fr: 'Oui, j’y habite',
      it: 'Sì, abito lì',
    },
    done: {
      en: 'Welcome to {{name}}',
      de: 'Willkommen in {{name}}',
      fr: 'Bienvenue {{name, atPlace}}',
      it: 'Le diamo il benvenuto a {{name}}',
    },
  },
  number: {
    title: {
      en: 'Change my number',
      de: 'Nummer ändern',
      fr: 'Changer de numéro',
      it: 'Cambia numero',
    },
    hint: {
      en: 'We send a code to your new number. From then on you sign in with it.',
      de: 'Wir senden einen Code an Ihre neue Nummer. Danach melden Sie sich mit ihr an.',
      fr: 'Nous envoyons un code à votre nouveau numéro. Vous vous connecterez ensuite avec lui.',
      it: 'Inviamo un codice al suo nuovo numero. Da quel momento accederà con quello.',
    },
    done: {
      en: 'Your number is changed.',
      de: 'Ihre Nummer ist geändert.',
      fr: 'Votre numéro a été changé.',
      it: 'Il suo numero è stato cambiato.',
    },
  },
  handOver: {
    title_one: {
      en: 'Hand your group over first',
      de: 'Übergeben Sie zuerst Ihre Gruppe',
      fr: 'Transmettez d’abord votre groupe',
      it: 'Prima ceda il suo gruppo',
    },
    title_other: {
      en: 'Hand your groups over first',
      de: 'Übergeben Sie zuerst Ihre Gruppen',
      fr: 'Transmettez d’abord vos groupes',
      it: 'Prima ceda i suoi gruppi',
    },
    otherwise: {
      en: 'Otherwise the longest-standing admin takes over. If there is none, nobody can run the group or join it.',
      de: 'Sonst übernimmt, wer am längsten Admin ist. Ohne Admin kann niemand mehr die Gruppe führen oder ihr beitreten.',
      fr: 'Sinon, l’admin le plus ancien prend le relais. Sans admin, personne ne pourra gérer le groupe ni le rejoindre.',
      it: 'Altrimenti subentra chi è admin da più tempo. Senza admin, nessuno potrà gestire il gruppo né entrarvi.',
    },
    how: {
      en: 'Give someone the role “{{role}}”',
      de: 'Jemandem die Rolle «{{role}}» geben',
      fr: 'Donner le rôle « {{role}} » à quelqu’un',
      it: 'Dia a qualcuno il ruolo «{{role}}»',
    },
  },
  deletion: {
    title: {
      en: 'Delete account',
      de: 'Konto löschen',
      fr: 'Supprimer le compte',
      it: 'Elimina l’account',
    },
    gone: {
      en: 'Your profile, your number and all your pictures are erased.',
      de: 'Ihr Profil, Ihre Nummer und alle Ihre Bilder werden gelöscht.',
      fr: 'Votre profil, votre numéro et toutes vos images sont effacés.',
      it: 'Il suo profilo, il suo numero e tutte le sue immagini vengono cancellati.',
    },
    ends: {
      en: 'You leave all groups and chats, and your places at events go to others.',
      de: 'Sie verlassen alle Gruppen und Chats, und Ihre Plätze an Anlässen gehen an andere.',
      fr: 'Vous quittez tous les groupes et conversations, et vos places aux événements vont à d’autres.',
      it: 'Lascia tutti i gruppi e le chat, e i suoi posti agli eventi vanno ad altri.',
    },
    closes: {
      en: 'Your own coming events are cancelled, and your items and help posts are closed.',
      de: 'Ihre eigenen kommenden Anlässe werden abgesagt, Ihre Beiträge in Markt und Hilfe abgeschlossen.',
      fr: 'Vos propres événements à venir sont annulés, et vos annonces du marché et de l’entraide sont closes.',
      it: 'I suoi prossimi eventi vengono annullati, e i suoi annunci di mercato e di aiuto vengono chiusi.',
    },
    stays: {
      en: 'What you wrote stays, under “Former member”.',
      de: 'Was Sie geschrieben haben, bleibt unter «Ehemaliges Mitglied» stehen.',
      fr: 'Ce que vous avez écrit reste, sous « Ancien membre ».',
      it: 'Ciò che ha scritto resta, sotto «Ex membro».',
    },
    withPosts: {
      en: 'Also delete my posts and comments',
      de: 'Auch meine Beiträge und Kommentare löschen',
      fr: 'Supprimer aussi mes publications et commentaires',
      it: 'Elimina anche i miei post e commenti',
    },
    button: {
      en: 'Delete my account',
      de: 'Mein Konto löschen',
      fr: 'Supprimer mon compte',
      it: 'Elimina il mio account',
    },
    question: {
      en: 'Delete your account for good?',
      de: 'Ihr Konto endgültig löschen?',
      fr: 'Supprimer définitivement votre compte ?',
      it: 'Eliminare definitivamente il suo account?',
    },
    done: {
      en: 'Your account is deleted.',
      de: 'Ihr Konto ist gelöscht.',
      fr: 'Votre compte a été supprimé.',
      it: 'Il suo account è stato eliminato.',
    },
  },
} as const satisfies Texts;
