export default {
  units: 'Eenheden',
  metric: 'Metrisch (cm, °C)',
  imperial: 'Engels (in, °F)',
  reminderTime: 'Herinneringstijd',
  reminderTimeExplanation:
    'Op de dag van een zaaimoment krijg je om deze tijd een herinnering.',
  remindAt: 'Herinner me om',
  notifications: 'Meldingen',
  on: 'Aan',
  off: 'Uit',
  frostDates: 'Vorstdata',
  frostDatesExplanation:
    'Op sommige zakjes staat ‘6 weken voor de laatste vorst’. Vul de gebruikelijke data voor je tuin in, dan volgen de zaaimaanden vanzelf.',
  language: 'Taal',
  deviceLanguage: 'Zoals mijn telefoon',
  sync: 'Synchronisatie',
  syncExplanation:
    'Alles wordt eerst op deze telefoon opgeslagen en daarna naar je account en je andere apparaten gekopieerd.',
  syncNow: 'Nu synchroniseren',
  syncState: {
    syncing: 'Bezig…',
    offline: 'Offline',
    rejected: 'Aandacht nodig',
    failed: 'Niet gelukt',
    pending: 'Wijzigingen wachten',
    synced: 'Bijgewerkt',
  },
  pendingChanges_one: '{{count}} wijziging staat alleen op deze telefoon',
  pendingChanges_other: '{{count}} wijzigingen staan alleen op deze telefoon',
  lastSyncedToday: 'Laatst gesynchroniseerd vandaag om {{time}}',
  lastSynced: 'Laatst gesynchroniseerd op {{date}} om {{time}}',
  rejected: {
    packet:
      'Dit zakje is niet geaccepteerd. Controleer de gegevens en sla het opnieuw op.',
    plan: 'Een zaaimoment van dit zakje is niet geaccepteerd. Controleer het en sla het opnieuw op.',
    settings:
      'Je instellingen zijn niet geaccepteerd. Controleer ze en wijzig er een om het opnieuw te proberen.',
  },
  rejectedOverLimit:
    'Je account is vol. Verwijder zakjes of zaaimomenten die je niet meer nodig hebt en sla dit daarna opnieuw op.',
  openPacket: 'Zakje openen',
  import: 'Spreadsheet importeren',
  export: 'Mijn zaden exporteren',
  signOut: 'Uitloggen',
  signOutTitle: 'Uitloggen?',
  signOutMessage:
    'Alles staat veilig in je account. Op deze telefoon stoppen de herinneringen tot je weer inlogt.',
  signOutLoss_one:
    '{{count}} wijziging is niet gesynchroniseerd en gaat verloren. Blijf ingelogd en synchroniseer eerst om die te bewaren.',
  signOutLoss_other:
    '{{count}} wijzigingen zijn niet gesynchroniseerd en gaan verloren. Blijf ingelogd en synchroniseer eerst om ze te bewaren.',
  signOutAnyway: 'Toch uitloggen',
  deleteAccount: 'Account verwijderen',
  deleteTitle: 'Je account verwijderen?',
  deleteMessage:
    'Alle zakjes, foto’s en zaaimomenten van {{email}} worden van onze server en deze telefoon verwijderd. Dit kan niet ongedaan worden gemaakt.',
  deleteConfirm: 'Alles verwijderen',
  deleted: 'Je account is verwijderd',
  deleteOffline: 'Maak verbinding met internet om je account te verwijderen',
  version: 'Sowshelf {{version}}',
  privacy: 'Privacybeleid',
};
