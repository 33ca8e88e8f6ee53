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
  rules: {
    en: 'Community rules',
    de: 'Unsere Regeln',
    fr: 'Règles de la communauté',
    it: 'Regole della comunità',
  },
  noTolerance: {
    en: 'Abuse and offensive content are not tolerated. We hide such content, and suspend accounts.',
    de: 'Missbrauch und anstössige Inhalte dulden wir nicht. Wir blenden solche Inhalte aus und sperren Konten.',
    fr: 'Les abus et les contenus choquants ne sont pas tolérés. Nous masquons ces contenus et suspendons des comptes.',
    it: 'Abusi e contenuti offensivi non sono tollerati. Nascondiamo questi contenuti e sospendiamo gli account.',
  },
  forbidden: {
    title: {
      en: 'What we do not tolerate',
      de: 'Was wir nicht dulden',
      fr: 'Ce que nous ne tolérons pas',
      it: 'Che cosa non tolleriamo',
    },
    text: {
      en: 'Insults, threats and harassment; hatred of people for their origin, religion, sex, sexual orientation or disability; sexual or violent content; fraud, spam and false names; other people’s private details; and anything that is against the law. This holds everywhere in Tilia, also in groups, chats and profiles.',
      de: 'Beleidigungen, Drohungen und Belästigung; Hetze gegen Menschen wegen Herkunft, Religion, Geschlecht, sexueller Orientierung oder Behinderung; sexuelle Inhalte und Gewaltdarstellungen; Betrug, Spam und falsche Namen; private Angaben anderer; und alles, was das Gesetz verbietet. Das gilt überall in Tilia, auch in Gruppen, Chats und Profilen.',
      fr: 'Les insultes, les menaces et le harcèlement ; la haine fondée sur l’origine, la religion, le sexe, l’orientation sexuelle ou le handicap ; les contenus sexuels ou violents ; la fraude, le spam et les faux noms ; les données privées d’autrui ; et tout ce que la loi interdit. Cela vaut partout dans Tilia, y compris dans les groupes, les conversations et les profils.',
      it: 'Insulti, minacce e molestie; odio per origine, religione, sesso, orientamento sessuale o disabilità; contenuti sessuali o violenti; truffe, spam e nomi falsi; dati privati di altre persone; e tutto ciò che la legge vieta. Vale ovunque in Tilia, anche nei gruppi, nelle chat e nei profili.',
    },
  },
  consequences: {
    title: {
      en: 'What follows',
      de: 'Was darauf folgt',
      fr: 'Les conséquences',
      it: 'Le conseguenze',
    },
    text: {
      en: 'Moderators hide what breaks these rules. After a serious or repeated breach they suspend the account, also without warning. Whoever is affected is told the reason, and can object once. Crimes may be reported to the police.',
      de: 'Die Moderation blendet aus, was gegen diese Regeln verstösst. Bei einem schweren oder wiederholten Verstoss sperrt sie das Konto, auch ohne Vorwarnung. Wer betroffen ist, erfährt den Grund und kann einmal Einspruch erheben. Straftaten können angezeigt werden.',
      fr: 'La modération masque ce qui enfreint ces règles. En cas d’infraction grave ou répétée, elle suspend le compte, même sans avertissement. La personne concernée en apprend la raison et peut contester une fois. Les délits peuvent être dénoncés à la police.',
      it: 'La moderazione nasconde ciò che viola queste regole. In caso di violazione grave o ripetuta sospende l’account, anche senza preavviso. La persona interessata ne conosce il motivo e può opporsi una volta. I reati possono essere denunciati alla polizia.',
    },
  },
  children: {
    title: {
      en: 'Child safety standards',
      de: 'Schutz von Kindern',
      fr: 'Protection des enfants',
      it: 'Protezione dei minori',
    },
    text: {
      en: 'Tilia forbids all sexual abuse and exploitation of children. That includes pictures or texts that sexualise minors, approaching a child with sexual intent, and blackmail. As soon as we learn of it, we take the content down, suspend the account and report the case to the police.',
      de: 'Tilia verbietet jeden sexuellen Missbrauch und jede Ausbeutung von Kindern. Dazu gehören Bilder oder Texte, die Minderjährige sexualisieren, die Annäherung an ein Kind in sexueller Absicht und Erpressung. Sobald wir davon erfahren, entfernen wir den Inhalt, sperren das Konto und melden den Fall der Polizei.',
      fr: 'Tilia interdit tout abus sexuel et toute exploitation d’enfants. Cela comprend les images ou les textes qui sexualisent des mineurs, le fait d’approcher un enfant à des fins sexuelles et le chantage. Dès que nous en avons connaissance, nous retirons le contenu, suspendons le compte et signalons le cas à la police.',
      it: 'Tilia vieta ogni abuso sessuale e ogni sfruttamento di minori. Ne fanno parte immagini o testi che sessualizzano minorenni, l’adescamento e il ricatto. Appena ne veniamo a conoscenza, rimuoviamo il contenuto, sospendiamo l’account e segnaliamo il caso alla polizia.',
    },
  },
  reporting: {
    title: {
      en: 'How to report something',
      de: 'So melden Sie etwas',
      fr: 'Comment signaler',
      it: 'Come segnalare',
    },
    text: {
      en: 'In the app, choose “Report” in the menu of a post, comment, message or person. You can also block a person. For any concern, above all about a child’s safety, you can write to {{contact}}, also without an account. If someone is in danger, call the police on 117.',
      de: 'Wählen Sie in der App «Melden» im Menü eines Beitrags, eines Kommentars, einer Nachricht oder einer Person. Sie können eine Person auch blockieren. Mit jedem Anliegen, vor allem zur Sicherheit eines Kindes, können Sie sich an {{contact}} wenden, auch ohne Konto. Ist jemand in Gefahr, rufen Sie die Polizei unter 117 an.',
      fr: 'Dans l’application, choisissez « Signaler » dans le menu d’une publication, d’un commentaire, d’un message ou d’une personne. Vous pouvez aussi bloquer une personne. Pour toute inquiétude, surtout pour la sécurité d’un enfant, écrivez à {{contact}}, même sans compte. Si quelqu’un est en danger, appelez la police au 117.',
      it: 'Nell’app scelga «Segnala» nel menu di un post, di un commento, di un messaggio o di una persona. Può anche bloccare una persona. Per ogni preoccupazione, soprattutto per la sicurezza di un minore, può scrivere a {{contact}}, anche senza account. Se qualcuno è in pericolo, chiami la polizia al 117.',
    },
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
      en: 'Your name, mobile number, postal code and settings; your signed-in devices and when they were last used; what you write and the pictures and PDFs you add; your votes, answers, absences, thanks, reactions, saved posts and searches, groups, blocks and reports; the first names of those in your care, and the events at which you or they were ticked off as present; and, if you allow notifications, an address of your phone. We read neither your location nor your contacts.',
      de: 'Ihren Namen, Ihre Handynummer, Postleitzahl und Einstellungen; Ihre angemeldeten Geräte und wann sie zuletzt benutzt wurden; was Sie schreiben und welche Bilder und PDF-Dateien Sie hinzufügen; Ihre Stimmen, Zusagen, Abwesenheiten, Dankeschöns, Reaktionen, Merkliste, Suchabos, Gruppen, Blockierungen und Meldungen; die Vornamen der Personen in Ihrer Obhut und die Anlässe, an denen Sie oder diese als anwesend abgehakt wurden; und, wenn Sie Mitteilungen erlauben, eine Adresse Ihres Telefons. Wir lesen weder Ihren Standort noch Ihre Kontakte.',
      fr: 'Votre nom, votre numéro de portable, votre code postal et vos réglages ; vos appareils connectés et leur dernière utilisation ; vos textes, vos images et vos PDF ; vos votes, réponses, absences, remerciements, réactions, publications et recherches enregistrées, groupes, blocages et signalements ; les prénoms des personnes à votre charge, et les événements où votre présence ou la leur a été cochée ; et, si vous autorisez les notifications, une adresse de votre téléphone. Nous ne lisons ni votre position ni vos contacts.',
      it: 'Nome, numero di cellulare, numero postale e impostazioni; i dispositivi connessi e il loro ultimo utilizzo; ciò che scrive, le immagini e i PDF che aggiunge; voti, risposte, assenze, ringraziamenti, reazioni, post e ricerche salvati, gruppi, blocchi e segnalazioni; i nomi delle persone a suo carico e gli eventi in cui è stata segnata la sua o la loro presenza; e, se consente le notifiche, un indirizzo del suo telefono. Non leggiamo né la sua posizione né i suoi contatti.',
    },
  },
  seen: {
    title: { en: 'Who sees it', de: 'Wer es sieht', fr: 'Qui y a accès', it: 'Chi lo vede' },
    text: {
      en: 'Your region and your groups see your name, municipality, photo, bio and groups. A post, with its comments, thanks and who is coming, is seen by those it is for. Your children’s names are seen only by the admins of their groups and the organisers of their events. No resident sees your number, nor how you voted unless the poll says that it shows names. Moderators see what is reported and by whom, and posts and comments with a word from the operator’s list. What you write to a group is seen by all its editors. Nobody sees which groups you follow. Chats are not end-to-end encrypted: the operator has access to the database.',
      de: 'Ihre Region und Ihre Gruppen sehen Name, Gemeinde, Foto, «Über mich» und Gruppen. Einen Beitrag samt Kommentaren, Dank und Zusagen sehen jene, für die er bestimmt ist. Die Namen Ihrer Kinder sehen nur die Admins ihrer Gruppen und wer ihre Anlässe organisiert. Niemand im Dorf sieht Ihre Nummer. Ihre Stimme sehen andere nur, wenn es bei der Umfrage so steht. Die Moderation sieht, was gemeldet wurde und von wem, sowie Beiträge und Kommentare mit einem Wort aus der Liste der Betreiberin. Was Sie einer Gruppe schreiben, sieht deren ganze Redaktion. Niemand sieht, welchen Gruppen Sie folgen. Chats sind nicht Ende-zu-Ende-verschlüsselt: Die Betreiberin hat Zugang zur Datenbank.',
      fr: 'Votre région et vos groupes voient votre nom, votre commune, votre photo, votre présentation et vos groupes. Une publication, avec ses commentaires, remerciements et inscriptions, est vue par ses destinataires. Les prénoms de vos enfants ne sont vus que par les admins de leurs groupes et l’organisation de leurs événements. Aucun habitant ne voit votre numéro ni votre vote, sauf si le sondage indique qu’il affiche les noms. La modération voit ce qui est signalé et par qui, ainsi que les publications et commentaires contenant un mot de la liste de l’exploitant. Ce que vous écrivez à un groupe est vu par toute sa rédaction. Personne ne voit quels groupes vous suivez. Les conversations ne sont pas chiffrées de bout en bout : l’exploitant a accès à la base de données.',
      it: 'La sua regione e i suoi gruppi vedono nome, comune, foto, presentazione e gruppi. Un post, con commenti, ringraziamenti e iscrizioni, è visto dai suoi destinatari. I nomi dei suoi figli sono visti solo dagli admin dei loro gruppi e da chi organizza i loro eventi. Nessun abitante vede il suo numero o il suo voto, a meno che il sondaggio indichi che mostra i nomi. La moderazione vede ciò che viene segnalato e da chi, come pure i post e i commenti con una parola dell’elenco del gestore. Ciò che scrive a un gruppo è visto da tutta la sua redazione. Nessuno vede quali gruppi segue. Le chat non sono cifrate end-to-end: il gestore ha accesso alla banca dati.',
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
      en: 'Your data is erased within 30 days. Texts that you leave stay without your name. Open reports about you can still be decided in that time. A suspension or a block holds for your number for a year. For that, and with your own reports, a one-way code of the number stays.',
      de: 'Ihre Daten werden innert 30 Tagen gelöscht. Texte, die Sie stehen lassen, bleiben ohne Ihren Namen. Offene Meldungen über Sie können in dieser Zeit noch geprüft werden. Eine Sperre oder Blockierung gilt ein Jahr lang für Ihre Nummer. Dafür und bei Ihren eigenen Meldungen bleibt ein Einweg-Code der Nummer.',
      fr: 'Vos données sont effacées dans les 30 jours. Les textes que vous laissez restent sans votre nom. Les signalements ouverts à votre sujet peuvent encore être examinés dans ce délai. Une suspension ou un blocage s’applique à votre numéro pendant un an. À cette fin, et avec vos propres signalements, une empreinte du numéro est conservée.',
      it: 'I suoi dati vengono cancellati entro 30 giorni. I testi che lascia restano senza il suo nome. Le segnalazioni aperte su di lei possono ancora essere esaminate entro questo termine. Una sospensione o un blocco vale per il suo numero per un anno. A tale scopo, e con le sue segnalazioni, resta un’impronta del numero.',
    },
  },
  withoutApp: {
    title: {
      en: 'Without the app',
      de: 'Ohne die App',
      fr: 'Sans l’application',
      it: 'Senza l’app',
    },
    text: {
      en: 'Write to {{contact}} that you want your Tilia account deleted. Give your name and the account’s mobile number, and say whether your posts and comments should go too. We first ask at that number whether the request is yours. It costs nothing.',
      de: 'Schreiben Sie an {{contact}}, dass Ihr Tilia-Konto gelöscht werden soll. Nennen Sie Ihren Namen und die Handynummer des Kontos, und sagen Sie, ob auch Ihre Beiträge und Kommentare gelöscht werden sollen. Wir fragen zuerst unter dieser Nummer nach, ob die Bitte von Ihnen stammt. Es kostet nichts.',
      fr: 'Écrivez à {{contact}} que vous souhaitez supprimer votre compte Tilia. Indiquez votre nom et le numéro de portable du compte, et précisez si vos publications et commentaires doivent aussi disparaître. Nous vérifions d’abord à ce numéro que la demande vient de vous. C’est gratuit.',
      it: 'Scriva a {{contact}} che desidera eliminare il suo account Tilia. Indichi il suo nome e il numero di cellulare dell’account, e precisi se vanno eliminati anche i suoi post e commenti. Verifichiamo prima a quel numero che la richiesta sia sua. È gratuito.',
    },
  },
  inApp: {
    en: 'In the app',
    de: 'In der App',
    fr: 'Dans l’application',
    it: 'Nell’app',
  },
  effects: {
    en: 'What happens',
    de: 'Was dann geschieht',
    fr: 'Ce qui se passe',
    it: 'Che cosa succede',
  },
} as const satisfies Texts;
