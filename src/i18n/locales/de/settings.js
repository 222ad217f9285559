export default {
  units: 'Einheiten',
  metric: 'Metrisch (cm, °C)',
  imperial: 'Zoll (in, °F)',
  reminderTime: 'Erinnerungszeit',
  reminderTimeExplanation:
    'Am Tag einer geplanten Aussaat erinnert dich Sowshelf zu dieser Uhrzeit.',
  remindAt: 'Erinnere mich um',
  notifications: 'Mitteilungen',
  on: 'An',
  off: 'Aus',
  frostDates: 'Frosttermine',
  frostDatesExplanation:
    'Auf manchen Tütchen steht „6 Wochen vor dem letzten Frost“. Gib die üblichen Termine für deinen Garten ein, dann passen sich die Aussaatmonate an.',
  language: 'Sprache',
  deviceLanguage: 'Wie mein Handy',
  sync: 'Synchronisierung',
  syncExplanation:
    'Alles wird zuerst auf diesem Handy gespeichert und dann in dein Konto und auf deine anderen Geräte übertragen.',
  syncNow: 'Jetzt synchronisieren',
  syncState: {
    syncing: 'Läuft…',
    offline: 'Offline',
    rejected: 'Bitte prüfen',
    failed: 'Fehlgeschlagen',
    pending: 'Änderungen warten',
    synced: 'Aktuell',
  },
  pendingChanges_one: '{{count}} Änderung ist nur auf diesem Handy',
  pendingChanges_other: '{{count}} Änderungen sind nur auf diesem Handy',
  lastSyncedToday: 'Zuletzt synchronisiert heute um {{time}}',
  lastSynced: 'Zuletzt synchronisiert am {{date}} um {{time}}',
  rejected: {
    packet:
      'Dieses Tütchen wurde nicht angenommen. Prüfe die Angaben und speichere es erneut.',
    plan: 'Eine Aussaat für dieses Tütchen wurde nicht angenommen. Prüfe sie und speichere sie erneut.',
    settings:
      'Deine Einstellungen wurden nicht angenommen. Prüfe sie und ändere eine, um es erneut zu versuchen.',
  },
  rejectedOverLimit:
    'Dein Konto ist voll. Lösche Tütchen oder Aussaaten, die du nicht mehr brauchst, und speichere dann erneut.',
  openPacket: 'Tütchen öffnen',
  import: 'Tabelle importieren',
  export: 'Saatgut exportieren',
  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutMessage:
    'Alles ist in deinem Konto gesichert. Auf diesem Handy kommen bis zur nächsten Anmeldung keine Erinnerungen.',
  signOutLoss_one:
    '{{count}} Änderung ist nicht synchronisiert und geht verloren. Bleib angemeldet und synchronisiere zuerst, um sie zu behalten.',
  signOutLoss_other:
    '{{count}} Änderungen sind nicht synchronisiert und gehen verloren. Bleib angemeldet und synchronisiere zuerst, um sie zu behalten.',
  signOutAnyway: 'Trotzdem abmelden',
  deleteAccount: 'Konto löschen',
  deleteTitle: 'Dein Konto löschen?',
  deleteMessage:
    'Alle Tütchen, Fotos und Aussaaten von {{email}} werden von unserem Server und diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.',
  deleteConfirm: 'Alles löschen',
  deleted: 'Dein Konto wurde gelöscht',
  deleteOffline: 'Geh online, um dein Konto zu löschen',
  version: 'Sowshelf {{version}}',
  privacy: 'Datenschutz',
};
