export default {
  subtitle: 'Your seed packets',
  toSowNow: '{{total}} to sow now',
  shownOfTotal: '{{shown}} of {{packets}}',
  offline: 'Offline',
  offlineRefresh: 'You are offline. Your changes sync when you reconnect.',
  search: 'Search name or variety',
  scan: 'Scan',
  scanPacket: 'Scan a packet',
  addPacket: 'Add a packet',
  addManually: 'Add manually',
  allTypes: 'All',
  showUsedUp: 'Show used-up packets',
  sort: 'Sort',
  sortOrder: {
    name: 'Name',
    recent: 'Recently added',
    oldestSeed: 'Oldest seed first',
  },
  packedIn: 'Packed in {{year}}',
  bestBefore: 'Best before {{date}}',
  checkViability: 'Check viability',
  notSynced: 'Not synced',
  retryUpload: 'Upload the photo of {{title}} again',
  markedUsedUp: '{{title}} marked used up',
  empty: {
    title: 'No packets yet',
    message:
      'Photograph a packet and Sowshelf reads the name and sowing times for you.',
  },
  noResults: {
    title: 'No packets match',
    message: 'Search by name, variety, brand or where a packet is stored.',
    filtered: 'Your filters hide the packets that you have.',
    clear: 'Clear filters',
  },
  firstSync: {
    loading: 'Fetching your packets',
    offline: 'Connect to fetch your packets',
    failed: 'Your packets could not be fetched',
    message:
      'Everything in your account is safe and will appear here. Meanwhile you can add packets.',
  },
};
