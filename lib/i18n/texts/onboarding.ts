import type { Texts } from '../catalogue';

export const onboarding = {
  appName: { en: 'Tilia', de: 'Tilia', fr: 'Tilia', it: 'Tilia' },
  tagline: {
    en: 'Where your village talks, meets, helps and trades.',
    de: 'Wo Ihr Dorf redet, sich trifft, hilft und tauscht.',
    fr: 'Là où votre village se parle, se retrouve, s’entraide et échange.',
    it: 'Dove il suo paese parla, si incontra, si aiuta e scambia.',
  },
  promises: {
    realNames: {
      en: 'Real neighbours, real names',
      de: 'Echte Nachbarn, echte Namen',
      fr: 'De vrais voisins, de vrais noms',
      it: 'Vicini veri, nomi veri',
    },
    local: {
      en: 'Only what matters where you live',
      de: 'Nur was bei Ihnen zählt',
      fr: 'Seulement ce qui compte chez vous',
      it: 'Solo ciò che conta dove vive',
    },
    noAds: {
      en: 'No ads, no profiling',
      de: 'Keine Werbung, kein Profiling',
      fr: 'Ni publicité ni profilage',
      it: 'Niente pubblicità né profilazione',
    },
  },
  language: { en: 'Language', de: 'Sprache', fr: 'Langue', it: 'Lingua' },
  join: {
    en: 'Join your village',
    de: 'Jetzt mitmachen',
    fr: 'Rejoindre mon village',
    it: 'Mi iscrivo',
  },
  signInAgain: {
    en: 'I already have an account',
    de: 'Ich habe schon ein Konto',
    fr: 'J’ai déjà un compte',
    it: 'Ho già un account',
  },
  step: {
    en: 'Step {{step, number}} of {{steps, number}}',
    de: 'Schritt {{step, number}} von {{steps, number}}',
    fr: 'Étape {{step, number}} sur {{steps, number}}',
    it: 'Passo {{step, number}} di {{steps, number}}',
  },
  next: { en: 'Continue', de: 'Weiter', fr: 'Continuer', it: 'Avanti' },
  name: {
    question: {
      en: 'What is your name?',
      de: 'Wie heissen Sie?',
      fr: 'Comment vous appelez-vous ?',
      it: 'Come si chiama?',
    },
    hint: {
      en: 'Everyone here appears under their real name. You cannot change it yourself later.',
      de: 'Hier treten alle mit ihrem richtigen Namen auf. Sie können ihn später nicht selbst ändern.',
      fr: 'Ici, tout le monde apparaît sous son vrai nom. Vous ne pourrez pas le modifier vous-même.',
      it: 'Qui tutti compaiono con il proprio vero nome. In seguito non potrà cambiarlo da sé.',
    },
    first: { en: 'First name', de: 'Vorname', fr: 'Prénom', it: 'Nome' },
    last: { en: 'Last name', de: 'Nachname', fr: 'Nom', it: 'Cognome' },
  },
  home: {
    question: {
      en: 'Where do you live?',
      de: 'Wo wohnen Sie?',
      fr: 'Où habitez-vous ?',
      it: 'Dove abita?',
    },
    hint: {
      en: 'Your postal code decides which municipality and region you see.',
      de: 'Ihre Postleitzahl bestimmt, welche Gemeinde und Region Sie sehen.',
      fr: 'Votre code postal détermine la commune et la région que vous voyez.',
      it: 'Il numero postale decide quale comune e quale regione vede.',
    },
    postalCode: { en: 'Postal code', de: 'Postleitzahl', fr: 'Code postal', it: 'Numero postale' },
    choose: {
      en: 'Which municipality is yours?',
      de: 'Welches ist Ihre Gemeinde?',
      fr: 'Quelle est votre commune ?',
      it: 'Qual è il suo comune?',
    },
  },
  rules: {
    question: {
      en: 'How we treat each other',
      de: 'So gehen wir miteinander um',
      fr: 'Nos règles de voisinage',
      it: 'Come ci trattiamo',
    },
    hint: {
      en: 'Four rules keep Tilia a good place.',
      de: 'Vier Regeln machen Tilia zu einem guten Ort.',
      fr: 'Quatre règles font de Tilia un lieu agréable.',
      it: 'Quattro regole fanno di Tilia un bel posto.',
    },
    honest: {
      en: 'Use your real name, and say what is true.',
      de: 'Treten Sie mit Ihrem Namen auf, und bleiben Sie bei der Wahrheit.',
      fr: 'Utilisez votre vrai nom et dites la vérité.',
      it: 'Usi il suo vero nome e dica la verità.',
    },
    kind: {
      en: 'Be kind, also when you disagree. No insults, threats or hate.',
      de: 'Bleiben Sie freundlich, auch im Streit. Keine Beleidigungen, Drohungen oder Hetze.',
      fr: 'Restez aimable, même en cas de désaccord. Ni insultes, ni menaces, ni haine.',
      it: 'Sia gentile, anche se non è d’accordo. Niente insulti, minacce o odio.',
    },
    private: {
      en: 'Ask before you share other people’s pictures or details.',
      de: 'Fragen Sie, bevor Sie Bilder oder Angaben anderer teilen.',
      fr: 'Demandez avant de partager les images ou les données d’autrui.',
      it: 'Chieda prima di condividere immagini o dati di altri.',
    },
    local: {
      en: 'Keep it local and lawful. Offers belong in the market.',
      de: 'Bleiben Sie lokal und beim Erlaubten. Angebote gehören auf den Markt.',
      fr: 'Restez local et dans la légalité. Les offres vont au marché.',
      it: 'Resti nel locale e nel lecito. Le offerte vanno nel mercato.',
    },
    directory: {
      en: 'List me among the neighbours',
      de: 'Mich unter «Nachbarschaft» aufführen',
      fr: 'Figurer dans le voisinage',
      it: 'Mostrami nel vicinato',
    },
    directoryHint: {
      en: 'People in your municipality can then find you and write to you. Nobody sees your number.',
      de: 'Leute aus Ihrer Gemeinde können Sie dann finden und Ihnen schreiben. Ihre Nummer sieht niemand.',
      fr: 'Les gens de votre commune peuvent alors vous trouver et vous écrire. Personne ne voit votre numéro.',
      it: 'Chi abita nel suo comune potrà trovarla e scriverle. Nessuno vede il suo numero.',
    },
    accept: {
      en: 'I accept the rules',
      de: 'Ich akzeptiere die Regeln',
      fr: 'J’accepte les règles',
      it: 'Accetto le regole',
    },
  },
  phone: {
    question: {
      en: 'What is your mobile number?',
      de: 'Wie lautet Ihre Handynummer?',
      fr: 'Quel est votre numéro de portable ?',
      it: 'Qual è il suo numero di cellulare?',
    },
    hint: {
      en: 'We send you a code by SMS. Your number is never shown to anyone.',
      de: 'Wir senden Ihnen einen Code per SMS. Ihre Nummer wird niemandem gezeigt.',
      fr: 'Nous vous envoyons un code par SMS. Votre numéro n’est montré à personne.',
      it: 'Le inviamo un codice via SMS. Il suo numero non viene mostrato a nessuno.',
    },
    label: {
      en: 'Mobile number',
      de: 'Handynummer',
      fr: 'Numéro de portable',
      it: 'Numero di cellulare',
    },
    example: {
      en: 'For example 079 123 45 67',
      de: 'Zum Beispiel 079 123 45 67',
      fr: 'Par exemple 079 123 45 67',
      it: 'Per esempio 079 123 45 67',
    },
    send: { en: 'Send code', de: 'Code senden', fr: 'Envoyer le code', it: 'Invia il codice' },
  },
  code: {
    question: {
      en: 'Enter your code',
      de: 'Geben Sie Ihren Code ein',
      fr: 'Saisissez votre code',
      it: 'Inserisca il codice',
    },
    hint: {
      en: 'We sent six digits to {{phone}}.',
      de: 'Wir haben sechs Ziffern an {{phone}} gesendet.',
      fr: 'Nous avons envoyé six chiffres au {{phone}}.',
      it: 'Abbiamo inviato sei cifre al {{phone}}.',
    },
    label: { en: 'SMS code', de: 'SMS-Code', fr: 'Code SMS', it: 'Codice SMS' },
    confirm: { en: 'Confirm', de: 'Bestätigen', fr: 'Confirmer', it: 'Conferma' },
    resend: {
      en: 'Send a new code',
      de: 'Neuen Code senden',
      fr: 'Envoyer un nouveau code',
      it: 'Invia un nuovo codice',
    },
    resendIn: {
      en: 'New code in {{seconds, number}}\u00a0s',
      de: 'Neuer Code in {{seconds, number}}\u00a0s',
      fr: 'Nouveau code dans {{seconds, number}}\u00a0s',
      it: 'Nuovo codice tra {{seconds, number}}\u00a0s',
    },
  },
} as const satisfies Texts;
