export default {
  subtitle: 'Vos sachets de graines',
  toSowNow: '{{total}} à semer',
  shownOfTotal: '{{shown}} sur {{packets}}',
  offline: 'Hors ligne',
  offlineRefresh:
    'Vous êtes hors ligne. Vos modifications seront synchronisées au retour de la connexion.',
  search: 'Chercher un nom, une variété',
  scan: 'Scanner',
  scanPacket: 'Scanner un sachet',
  addPacket: 'Ajouter un sachet',
  addManually: 'Ajouter à la main',
  allTypes: 'Tous',
  showUsedUp: 'Afficher les sachets épuisés',
  sort: 'Trier',
  sortOrder: {
    name: 'Nom',
    recent: 'Ajouts récents',
    oldestSeed: 'Graines les plus anciennes',
  },
  packedIn: 'Ensaché en {{year}}',
  bestBefore: 'À utiliser avant {{date}}',
  checkViability: 'Germination à vérifier',
  notSynced: 'Non synchronisé',
  retryUpload: 'Renvoyer la photo de {{title}}',
  markedUsedUp: '{{title}} : sachet épuisé',
  empty: {
    title: 'Pas encore de sachet',
    message:
      'Photographiez un sachet : Sowshelf lit pour vous le nom et les périodes de semis.',
  },
  noResults: {
    title: 'Aucun sachet trouvé',
    message:
      'Essayez un autre nom, une variété, une marque ou un lieu de rangement.',
    filtered: 'Vos filtres masquent vos sachets.',
    clear: 'Effacer les filtres',
  },
  firstSync: {
    loading: 'Chargement de vos sachets',
    offline: 'Connectez-vous pour charger vos sachets',
    failed: 'Vos sachets n’ont pas pu être chargés',
    message:
      'Le contenu de votre compte est en sécurité et apparaîtra ici. En attendant, vous pouvez ajouter des sachets.',
  },
};
