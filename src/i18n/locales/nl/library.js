export default {
  subtitle: 'Je zaadzakjes',
  toSowNow: '{{total}} nu te zaaien',
  shownOfTotal: '{{shown}} van {{packets}}',
  offline: 'Offline',
  offlineRefresh:
    'Je bent offline. Je wijzigingen worden gesynchroniseerd zodra je weer verbinding hebt.',
  search: 'Zoek op naam of ras',
  scan: 'Scannen',
  scanPacket: 'Scan een zakje',
  addPacket: 'Zakje toevoegen',
  addManually: 'Handmatig toevoegen',
  allTypes: 'Alles',
  showUsedUp: 'Toon lege zakjes',
  sort: 'Sorteren',
  sortOrder: {
    name: 'Naam',
    recent: 'Laatst toegevoegd',
    oldestSeed: 'Oudste zaad eerst',
  },
  packedIn: 'Verpakt in {{year}}',
  bestBefore: 'Houdbaar tot {{date}}',
  checkViability: 'Test de kiemkraft',
  notSynced: 'Niet gesynchroniseerd',
  retryUpload: 'Foto van {{title}} opnieuw uploaden',
  markedUsedUp: '{{title}} is op',
  empty: {
    title: 'Nog geen zakjes',
    message:
      'Fotografeer een zakje en Sowshelf leest de naam en zaaitijden voor je.',
  },
  noResults: {
    title: 'Geen zakjes gevonden',
    message: 'Probeer een andere naam, ras, merk of bewaarplek.',
    filtered: 'Je filters verbergen de zakjes die je hebt.',
    clear: 'Filters wissen',
  },
  firstSync: {
    loading: 'Je zakjes worden opgehaald',
    offline: 'Maak verbinding om je zakjes op te halen',
    failed: 'Je zakjes konden niet worden opgehaald',
    message:
      'Alles in je account is veilig en verschijnt hier vanzelf. Intussen kun je zakjes toevoegen.',
  },
};
