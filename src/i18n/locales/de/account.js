export default {
  tagline: 'Dein Saatgut, und wann du es säst',
  emailTitle: 'Anmelden oder loslegen',
  emailMessage:
    'Gib deine E-Mail-Adresse ein und wir schicken dir einen Code. Ganz ohne Passwort.',
  emailLabel: 'E-Mail-Adresse',
  sendCode: 'Code senden',
  codeTitle: 'Schau in dein Postfach',
  codeMessage:
    'Gib den 6-stelligen Code ein, den wir an {{email}} geschickt haben. Er gilt 10 Minuten.',
  codeLabel: '6-stelliger Code',
  signIn: 'Anmelden',
  changeAddress: 'Adresse ändern',
  resend: 'Erneut senden',
  resendCountdown: 'Erneut senden in {{time}}',
  codeResent: 'Ein neuer Code ist unterwegs',
  offlineTitle: 'Zum Anmelden online gehen',
  offlineMessage: 'Nach der Anmeldung funktioniert Sowshelf auch offline.',
  sessionExpired:
    'Bitte melde dich neu an. Deine Änderungen sind auf diesem Handy gespeichert und werden danach synchronisiert.',
  failure: {
    invalidEmail: 'Gib eine Adresse wie name@example.com ein',
    wrongCode:
      'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    rateLimited:
      'Zu viele Versuche. Warte eine Weile und versuche es dann erneut.',
    mailUnavailable:
      'Wir konnten die E-Mail nicht senden. Versuche es in ein paar Minuten erneut.',
    unexpected: 'Bei uns ist etwas schiefgelaufen. Bitte versuche es erneut.',
  },
  notice: {
    syncTimeout:
      'Die Verbindung ist langsam. Deine Änderungen sind auf diesem Handy gespeichert.',
    syncFailed:
      'Synchronisieren fehlgeschlagen. Deine Änderungen sind auf diesem Handy gespeichert.',
    changeRejected:
      'Eine Änderung wurde nicht synchronisiert. Mehr dazu in den Einstellungen.',
    storageWriteFailed:
      'Speichern auf diesem Handy fehlgeschlagen. Gib Speicher frei; Sowshelf versucht es weiter.',
  },
  loading: 'Deine Sammlung wird geöffnet',
  loadFailedTitle: 'Deine Sammlung ließ sich nicht öffnen',
  loadFailedMessage:
    'Es wurde nichts geändert oder gelöscht. Passiert es wieder, starte dein Handy neu und suche nach einem Update für Sowshelf.',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage: 'Deine gespeicherten Tütchen und Aussaaten sind sicher.',
};
