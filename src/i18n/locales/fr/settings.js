export default {
  units: 'Unités',
  metric: 'Métrique (cm, °C)',
  imperial: 'Impérial (in, °F)',
  reminderTime: 'Heure du rappel',
  reminderTimeExplanation:
    'Le jour d’un semis prévu, Sowshelf vous le rappelle à cette heure.',
  remindAt: 'Me le rappeler à',
  notifications: 'Notifications',
  on: 'Activées',
  off: 'Désactivées',
  frostDates: 'Dates de gel',
  frostDatesExplanation:
    'Certains sachets indiquent « 6 semaines avant la dernière gelée ». Saisissez les dates habituelles de votre jardin et les mois de semis suivront.',
  language: 'Langue',
  deviceLanguage: 'Comme mon téléphone',
  sync: 'Synchronisation',
  syncExplanation:
    'Tout est d’abord enregistré sur ce téléphone, puis copié vers votre compte et vos autres appareils.',
  syncNow: 'Synchroniser',
  syncState: {
    syncing: 'En cours…',
    offline: 'Hors ligne',
    rejected: 'À vérifier',
    failed: 'Échec',
    pending: 'En attente',
    synced: 'À jour',
  },
  pendingChanges_one: '{{count}} modification n’est que sur ce téléphone',
  pendingChanges_other: '{{count}} modifications ne sont que sur ce téléphone',
  lastSyncedToday: 'Dernière synchronisation aujourd’hui à {{time}}',
  lastSynced: 'Dernière synchronisation le {{date}} à {{time}}',
  rejected: {
    packet:
      'Ce sachet n’a pas été accepté. Vérifiez ses informations et enregistrez-le à nouveau.',
    plan: 'Un semis de ce sachet n’a pas été accepté. Vérifiez-le et enregistrez-le à nouveau.',
    settings:
      'Vos réglages n’ont pas été acceptés. Vérifiez-les et modifiez-en un pour réessayer.',
  },
  rejectedOverLimit:
    'Votre compte est plein. Supprimez les sachets ou semis inutiles, puis enregistrez à nouveau.',
  openPacket: 'Ouvrir le sachet',
  import: 'Importer un tableur',
  export: 'Exporter mes graines',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage:
    'Tout est conservé dans votre compte. Les rappels s’arrêtent sur ce téléphone jusqu’à votre prochaine connexion.',
  signOutLoss_one:
    '{{count}} modification n’a pas été synchronisée et sera perdue. Synchronisez d’abord pour la conserver.',
  signOutLoss_other:
    '{{count}} modifications n’ont pas été synchronisées et seront perdues. Synchronisez d’abord pour les conserver.',
  signOutAnyway: 'Se déconnecter quand même',
  deleteAccount: 'Supprimer le compte',
  deleteTitle: 'Supprimer votre compte ?',
  deleteMessage:
    'Tous les sachets, photos et semis de {{email}} seront supprimés de notre serveur et de ce téléphone. Cette action est irréversible.',
  deleteConfirm: 'Tout supprimer',
  deleted: 'Votre compte a été supprimé',
  deleteOffline: 'Connectez-vous à Internet pour supprimer votre compte',
  version: 'Sowshelf {{version}}',
  privacy: 'Confidentialité',
};
