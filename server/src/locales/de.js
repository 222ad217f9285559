export const de = {
  languageName: 'Deutsch',
  tagline: 'Deine Samentütchen und dein Aussaatjahr',
  mail: {
    validity:
      'Der Code funktioniert einmal und gilt 10 Minuten. Gib ihn nicht weiter.',
    signIn: {
      subject: code => `${code} ist dein Anmeldecode für Sowshelf`,
      heading: 'Dein Anmeldecode',
      instruction:
        'Gib diesen Code in der Sowshelf-App ein, um dich anzumelden:',
      unrequested:
        'Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren. Ohne den Code kann sich niemand anmelden.',
    },
    accountDeletion: {
      subject: code =>
        `${code} ist dein Code zum Löschen deines Sowshelf-Kontos`,
      heading: 'Konto löschen',
      instruction:
        'Gib diesen Code auf der Löschseite ein, um dein Sowshelf-Konto endgültig zu löschen:',
      unrequested:
        'Das warst nicht du? Dann kannst du diese E-Mail ignorieren. Ohne den Code wird nichts gelöscht.',
    },
  },
  accountDeletion: {
    title: 'Konto löschen',
    consequence:
      'Damit löschst du dein Sowshelf-Konto mit allen Tütchen, Fotos, Aussaaten und Einstellungen. Das lässt sich nicht rückgängig machen.',
    instruction:
      'Gib die Adresse ein, mit der du dich anmeldest. Wir schicken dir einen Code zur Bestätigung. Du kannst dein Konto auch in der App unter Einstellungen löschen.',
    emailLabel: 'E-Mail-Adresse',
    sendCode: 'Code senden',
    codeSent: email =>
      `Wir haben einen sechsstelligen Code an ${email} geschickt.`,
    codeLabel: 'Code',
    confirm: 'Mein Konto endgültig löschen',
    requestNewCode: 'Neuen Code anfordern',
    deleted: {
      title: 'Dein Konto ist gelöscht',
      text: email =>
        `Das Konto von ${email} ist mit allen Tütchen, Fotos, Aussaaten und Einstellungen gelöscht. Deinstalliere die App, um auch die Daten auf deinem Handy zu entfernen.`,
    },
    noAccount: {
      title: 'Nichts zu löschen',
      text: email => `Für ${email} gibt es kein Sowshelf-Konto.`,
    },
    errors: {
      validation_failed: 'Gib eine gültige E-Mail-Adresse ein.',
      invalid_code: 'Der Code ist falsch oder abgelaufen.',
      rate_limited: 'Zu viele Versuche. Bitte versuch es später noch einmal.',
      mail_unavailable:
        'Wir können gerade keine E-Mails senden. Versuch es in ein paar Minuten noch einmal.',
      other: 'Etwas ist schiefgelaufen. Bitte versuch es noch einmal.',
    },
  },
  privacy: {
    title: 'Datenschutz',
    introduction:
      'Sowshelf speichert, was nötig ist, um dein Saatgut auf all deinen Geräten zu zeigen. Es gibt weder Werbung noch Tracking, und deine Daten werden nie verkauft.',
    sections: [
      {
        heading: 'Was wir speichern',
        text: 'Deine E-Mail-Adresse sowie die Tütchen, Fotos, gescannten Texte, Aussaaten und Einstellungen, die du speicherst, auch deine Zeitzone und Frosttermine. Nur dein Konto kann sie in der App öffnen.',
      },
      {
        heading: 'Was auf deinem Handy passiert',
        text: 'Fotos von Tütchen werden auf deinem Handy mit Google ML Kit gelesen, das technische Nutzungsdaten an Google sendet, aber weder deine Fotos noch deren Text. Standortdaten werden vor dem Speichern aus dem Foto entfernt. Auch Erinnerungen und der Import von Tabellen laufen auf deinem Handy.',
      },
      {
        heading: 'Anmeldung',
        text: 'Unser E-Mail-Anbieter erhält deine Adresse, um dir Codes zuzustellen. Gegen Missbrauch zählen wir etwa einen Tag lang die Versuche je E-Mail- und IP-Adresse, in unlesbarer Form.',
      },
      {
        heading: 'Absturzberichte',
        text: 'Bei einem Fehler sendet die App einen Bericht an Google Firebase Crashlytics, mit dem Fehler, dem Handymodell, der Systemversion und einer Installations-ID. Deine Adresse, Notizen und Fotos stehen nicht darin.',
      },
      {
        heading: 'Wie lange wir Daten behalten',
        text: 'Bis du sie löschst. Löschst du dein Konto in den Einstellungen oder auf dieser Website, verschwinden deine Daten sofort von unserem Server. Sicherungen verfallen innerhalb von 30 Tagen.',
      },
      {
        heading: 'Deine Rechte',
        text: 'In der App kannst du deine Daten einsehen, berichtigen, exportieren und löschen. Du kannst uns auch um eine Kopie bitten, der Nutzung widersprechen oder dich bei deiner Datenschutzbehörde beschweren.',
      },
    ],
    contact: 'Kontakt',
  },
};
