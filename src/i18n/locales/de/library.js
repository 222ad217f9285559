export default {
  subtitle: 'Deine Samentütchen',
  toSowNow: '{{total}} zu säen',
  shownOfTotal: '{{shown}} von {{packets}}',
  offline: 'Offline',
  offlineRefresh:
    'Du bist offline. Deine Änderungen werden synchronisiert, sobald du wieder verbunden bist.',
  search: 'Name oder Sorte suchen',
  scan: 'Scannen',
  scanPacket: 'Tütchen scannen',
  addPacket: 'Tütchen hinzufügen',
  addManually: 'Von Hand eintragen',
  allTypes: 'Alle',
  showUsedUp: 'Aufgebrauchte anzeigen',
  sort: 'Sortieren',
  sortOrder: {
    name: 'Name',
    recent: 'Zuletzt hinzugefügt',
    oldestSeed: 'Ältestes Saatgut zuerst',
  },
  packedIn: 'Abgefüllt {{year}}',
  bestBefore: 'Haltbar bis {{date}}',
  checkViability: 'Keimkraft prüfen',
  notSynced: 'Nicht synchronisiert',
  retryUpload: 'Foto von {{title}} erneut hochladen',
  markedUsedUp: '{{title}} ist aufgebraucht',
  empty: {
    title: 'Noch keine Tütchen',
    message:
      'Fotografiere ein Tütchen, und Sowshelf liest Name und Aussaatzeiten für dich.',
  },
  noResults: {
    title: 'Keine Tütchen gefunden',
    message: 'Suche nach Name, Sorte, Marke oder Lagerort.',
    filtered: 'Deine Filter blenden deine Tütchen aus.',
    clear: 'Filter zurücksetzen',
  },
  firstSync: {
    loading: 'Deine Tütchen werden geladen',
    offline: 'Geh online, um deine Tütchen zu laden',
    failed: 'Deine Tütchen konnten nicht geladen werden',
    message:
      'Alles in deinem Konto ist sicher und erscheint dann hier. Bis dahin kannst du Tütchen hinzufügen.',
  },
};
