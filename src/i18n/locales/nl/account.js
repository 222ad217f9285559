export default {
  tagline: 'Je zaadzakjes, en wanneer je ze zaait',
  emailTitle: 'Inloggen of beginnen',
  emailMessage:
    'Vul je e-mailadres in, dan sturen we je een code. Een wachtwoord is niet nodig.',
  emailLabel: 'E-mailadres',
  sendCode: 'Code sturen',
  codeTitle: 'Kijk in je inbox',
  codeMessage:
    'Vul de code van 6 cijfers in die we naar {{email}} stuurden. Hij is 10 minuten geldig.',
  codeLabel: 'Code van 6 cijfers',
  signIn: 'Inloggen',
  changeAddress: 'Ander adres',
  resend: 'Opnieuw sturen',
  resendCountdown: 'Opnieuw over {{time}}',
  codeResent: 'Er is een nieuwe code onderweg',
  offlineTitle: 'Maak verbinding om in te loggen',
  offlineMessage: 'Eenmaal ingelogd werkt Sowshelf ook offline.',
  sessionExpired:
    'Log opnieuw in. Je wijzigingen staan veilig op deze telefoon en worden daarna gesynchroniseerd.',
  failure: {
    invalidEmail: 'Vul een adres in zoals naam@example.com',
    wrongCode:
      'Die code klopt niet of is verlopen. Controleer hem of vraag een nieuwe aan.',
    rateLimited: 'Te veel pogingen. Wacht even en probeer het opnieuw.',
    mailUnavailable:
      'We konden de e-mail niet versturen. Probeer het over een paar minuten opnieuw.',
    unexpected: 'Er ging bij ons iets mis. Probeer het opnieuw.',
  },
  notice: {
    syncTimeout:
      'De verbinding is traag. Je wijzigingen staan op deze telefoon.',
    syncFailed:
      'Synchroniseren is niet gelukt. Je wijzigingen staan op deze telefoon.',
    changeRejected:
      'Een wijziging is niet gesynchroniseerd. Kijk bij Instellingen.',
    storageWriteFailed:
      'Opslaan op deze telefoon lukt niet. Maak ruimte vrij; Sowshelf blijft het proberen.',
  },
  loading: 'Je bibliotheek wordt geopend',
  loadFailedTitle: 'Je bibliotheek ging niet open',
  loadFailedMessage:
    'Er is niets gewijzigd of verwijderd. Gebeurt het weer, herstart dan je telefoon en kijk of er een update van Sowshelf is.',
  crashTitle: 'Er ging iets mis',
  crashMessage: 'Je opgeslagen zakjes en zaaimomenten zijn veilig.',
};
