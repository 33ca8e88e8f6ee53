import type { Texts } from '../../language';

export const legal = {
  title: {
    en: 'Rules and privacy',
    de: 'Regeln und Datenschutz',
    fr: 'Règles et confidentialité',
    it: 'Regole e privacy',
  },
  operator: {
    en: 'Who runs Tilia here',
    de: 'Wer Tilia hier betreibt',
    fr: 'Qui exploite Tilia ici',
    it: 'Chi gestisce Tilia qui',
  },
  noOperator: {
    en: 'This app names no operator. Please ask your municipality.',
    de: 'Diese App nennt keine Betreiberin. Bitte fragen Sie Ihre Gemeinde.',
    fr: 'Cette application n’indique pas d’exploitant. Renseignez-vous auprès de votre commune.',
    it: 'Questa app non indica un gestore. Si rivolga al suo comune.',
  },
  rules: {
    en: 'Community rules',
    de: 'Unsere Regeln',
    fr: 'Règles de la communauté',
    it: 'Regole della comunità',
  },
  privacy: {
    en: 'Privacy notice',
    de: 'Datenschutzerklärung',
    fr: 'Déclaration de confidentialité',
    it: 'Informativa sulla privacy',
  },
  held: {
    title: {
      en: 'What we hold',
      de: 'Was wir speichern',
      fr: 'Ce que nous conservons',
      it: 'Che cosa conserviamo',
    },
    text: {
      en: 'Your name, mobile number, postal code and settings; what you write and the pictures you add; your votes, answers, thanks, groups, blocks and reports; and, if you allow notifications, an address of your phone. We read neither your location nor your contacts.',
      de: 'Ihren Namen, Ihre Handynummer, Postleitzahl und Einstellungen; was Sie schreiben und welche Bilder Sie hinzufügen; Ihre Stimmen, Zusagen, Dankeschöns, Gruppen, Blockierungen und Meldungen; und, wenn Sie Mitteilungen erlauben, eine Adresse Ihres Telefons. Wir lesen weder Ihren Standort noch Ihre Kontakte.',
      fr: 'Votre nom, votre numéro de portable, votre code postal et vos réglages ; vos textes et vos images ; vos votes, réponses, remerciements, groupes, blocages et signalements ; et, si vous autorisez les notifications, une adresse de votre téléphone. Nous ne lisons ni votre position ni vos contacts.',
      it: 'Nome, numero di cellulare, numero postale e impostazioni; ciò che scrive e le immagini che aggiunge; voti, risposte, ringraziamenti, gruppi, blocchi e segnalazioni; e, se consente le notifiche, un indirizzo del suo telefono. Non leggiamo né la sua posizione né i suoi contatti.',
    },
  },
  seen: {
    title: { en: 'Who sees it', de: 'Wer es sieht', fr: 'Qui y a accès', it: 'Chi lo vede' },
    text: {
      en: 'Your region sees your name, municipality, photo, bio and groups. A post, with its comments, thanks and who is coming, is seen by those it is for. No resident sees your number or how you voted. Moderators see what is reported, and who reported it. Chats are not end-to-end encrypted: the operator has access to the database.',
      de: 'Ihre Region sieht Name, Gemeinde, Foto, «Über mich» und Gruppen. Einen Beitrag samt Kommentaren, Dank und Zusagen sehen jene, für die er bestimmt ist. Niemand im Dorf sieht Ihre Nummer oder Ihre Stimme. Die Moderation sieht, was gemeldet wurde und von wem. Chats sind nicht Ende-zu-Ende-verschlüsselt: Die Betreiberin hat Zugang zur Datenbank.',
      fr: 'Votre région voit votre nom, votre commune, votre photo, votre présentation et vos groupes. Une publication, avec ses commentaires, remerciements et inscriptions, est vue par ses destinataires. Aucun habitant ne voit votre numéro ni votre vote. La modération voit ce qui est signalé, et par qui. Les conversations ne sont pas chiffrées de bout en bout : l’exploitant a accès à la base de données.',
      it: 'La sua regione vede nome, comune, foto, presentazione e gruppi. Un post, con commenti, ringraziamenti e iscrizioni, è visto dai suoi destinatari. Nessun abitante vede il suo numero o il suo voto. La moderazione vede ciò che viene segnalato e da chi. Le chat non sono cifrate end-to-end: il gestore ha accesso alla banca dati.',
    },
  },
  purpose: {
    title: { en: 'What it is for', de: 'Wofür', fr: 'Dans quel but', it: 'A che scopo' },
    text: {
      en: 'Only to give you Tilia and keep it safe. There are no ads and no profiling, and nothing is sold.',
      de: 'Nur, um Ihnen Tilia bereitzustellen und es sicher zu halten. Es gibt keine Werbung und kein Profiling, und nichts wird verkauft.',
      fr: 'Uniquement pour vous fournir Tilia et en assurer la sécurité. Il n’y a ni publicité ni profilage, et rien n’est vendu.',
      it: 'Solo per offrirle Tilia e mantenerla sicura. Non ci sono pubblicità né profilazione, e nulla viene venduto.',
    },
  },
  where: {
    title: {
      en: 'Where it is kept',
      de: 'Wo es liegt',
      fr: 'Où se trouvent les données',
      it: 'Dove si trovano i dati',
    },
    text: {
      en: 'The database is Google’s, in Zurich. Google’s sign-in service in the USA gets a random id and sees your IP address, but no name or number. The operator’s own services send SMS and notifications and store pictures. Crash reports go to Sentry, without your name or texts.',
      de: 'Die Datenbank liegt bei Google in Zürich. Googles Anmeldedienst in den USA erhält eine zufällige Kennung und sieht Ihre IP-Adresse, aber weder Name noch Nummer. Dienste der Betreiberin senden SMS und Mitteilungen und speichern Bilder. Absturzberichte gehen an Sentry, ohne Ihren Namen und Ihre Texte.',
      fr: 'La base de données est chez Google, à Zurich. Le service de connexion de Google, aux États-Unis, reçoit un identifiant aléatoire et voit votre adresse IP, mais ni nom ni numéro. Les services de l’exploitant envoient les SMS et les notifications et stockent les images. Les rapports de panne vont à Sentry, sans votre nom ni vos textes.',
      it: 'La banca dati è presso Google, a Zurigo. Il servizio di accesso di Google negli USA riceve un identificativo casuale e vede il suo indirizzo IP, ma né nome né numero. I servizi del gestore inviano SMS e notifiche e conservano le immagini. I rapporti di errore vanno a Sentry, senza il suo nome né i suoi testi.',
    },
  },
  rights: {
    title: { en: 'Your rights', de: 'Ihre Rechte', fr: 'Vos droits', it: 'I suoi diritti' },
    text: {
      en: 'In the settings you can export your data or delete your account at any time. To correct something or to object, write to the operator. You can also complain to your data protection authority.',
      de: 'In den Einstellungen können Sie jederzeit Ihre Daten exportieren oder Ihr Konto löschen. Für eine Berichtigung oder einen Widerspruch schreiben Sie der Betreiberin. Sie können sich auch bei Ihrer Datenschutzbehörde beschweren.',
      fr: 'Dans les réglages, vous pouvez à tout moment exporter vos données ou supprimer votre compte. Pour une rectification ou une opposition, écrivez à l’exploitant. Vous pouvez aussi saisir votre autorité de protection des données.',
      it: 'Nelle impostazioni può esportare i suoi dati o eliminare l’account in ogni momento. Per una rettifica o un’opposizione scriva al gestore. Può anche rivolgersi all’autorità per la protezione dei dati.',
    },
  },
  after: {
    title: {
      en: 'After deletion',
      de: 'Nach der Löschung',
      fr: 'Après la suppression',
      it: 'Dopo l’eliminazione',
    },
    text: {
      en: 'Your data is erased within 30 days. Texts that you leave stay without your name. If you were suspended or reported something, a one-way code of your number stays, so that signing up again undoes neither.',
      de: 'Ihre Daten werden innert 30 Tagen gelöscht. Texte, die Sie stehen lassen, bleiben ohne Ihren Namen. Wenn Sie gesperrt waren oder etwas gemeldet haben, bleibt ein Einweg-Code Ihrer Nummer, damit eine neue Anmeldung beides nicht aufhebt.',
      fr: 'Vos données sont effacées dans les 30 jours. Les textes que vous laissez restent sans votre nom. En cas de suspension ou de signalement de votre part, une empreinte de votre numéro est conservée, pour qu’une réinscription n’annule ni l’un ni l’autre.',
      it: 'I suoi dati vengono cancellati entro 30 giorni. I testi che lascia restano senza il suo nome. In caso di sospensione o di una sua segnalazione resta un’impronta del suo numero, affinché una nuova iscrizione non annulli né l’una né l’altra.',
    },
  },
} as const satisfies Texts;
