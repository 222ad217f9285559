export default {
  edit: 'Bearbeiten',
  more: 'Weitere Aktionen',
  addToPlan: 'Einplanen',
  markUsedUp: 'Aufgebraucht',
  sowNow: 'Jetzt säen',
  viewPhotos: 'Fotos ansehen',
  addPhotos: 'Fotos hinzufügen',
  uploadFailed:
    'Ein Foto konnte nicht hochgeladen werden. Es ist nur auf diesem Handy.',
  addMonths: 'Aussaatmonate eintragen',
  setFrostDates: 'Frostdaten festlegen',
  frostWindow: '{{method}}: {{timing}}',
  germination: 'Keimung',
  toSprout: 'Keimdauer',
  dayCount_one: '{{count}} Tag',
  dayCount_other: '{{count}} Tage',
  aboutPacket: 'Über dieses Tütchen',
  addedOn: 'Hinzugefügt',
  plans: 'Geplant',
  noPlans: 'Noch nichts geplant. Plane es ein und lass dich am Tag erinnern.',
  pastSowings: 'Frühere Aussaaten',
  showAll: 'Alle {{total}} anzeigen',
  notes: {
    placeholder: 'Wie ist es gewachsen? Was würdest du anders machen?',
    autosave: 'Wird beim Tippen gespeichert',
    length: '{{length}} von {{maxLength}} Zeichen',
    done: 'Fertig',
  },
  delete: {
    action: 'Tütchen löschen',
    title: '{{title}} löschen?',
    message:
      'Das Tütchen, seine Fotos und Notizen werden gelöscht. Das lässt sich nicht rückgängig machen.',
    messageWithPlans_one:
      '{{count}} Aussaat wird mit dem Tütchen, seinen Fotos und Notizen gelöscht. Das lässt sich nicht rückgängig machen.',
    messageWithPlans_other:
      '{{count}} Aussaaten werden mit dem Tütchen, seinen Fotos und Notizen gelöscht. Das lässt sich nicht rückgängig machen.',
    done: '{{title}} gelöscht',
  },
  missing: {
    title: 'Dieses Tütchen wurde gelöscht',
    message:
      '{{title}} wurde auf einem anderen Gerät gelöscht. Du kannst es mit seinen Angaben und deinen Notizen wieder hinzufügen, aber ohne Fotos und Aussaaten.',
    restore: 'Wieder hinzufügen',
    leave: 'Zurückgehen',
  },
  restock: {
    action: 'Auffüllen',
    isFreshSeed: 'Das ist frisches Saatgut',
    replacesDates:
      'Haltbarkeit, Abfülljahr und Keimprobe des alten Saatguts werden gelöscht. Notizen und Aussaaten bleiben.',
    keepsDates:
      'Das Tütchen kommt mit seinen bisherigen Daten zurück in den Vorrat.',
    bestBefore: 'Neues Haltbarkeitsdatum',
    optional: 'Leer lassen, wenn kein Datum auf dem Tütchen steht',
    save: 'In den Vorrat',
    done: '{{title}} aufgefüllt',
  },
  viability: {
    reason: {
      bestBefore: 'Das Haltbarkeitsdatum, {{date}}, ist überschritten.',
      seedLife_one:
        'Es wurde {{packedYear}} abgefüllt, und dieses Saatgut hält meist {{count}} Jahr.',
      seedLife_other:
        'Es wurde {{packedYear}} abgefüllt, und dieses Saatgut hält meist {{count}} Jahre.',
    },
    test: 'Keimprobe',
    record: 'Keimprobe eintragen',
    instructions:
      'Altes Saatgut keimt oft noch. Halte zehn Samen ein bis zwei Wochen auf feuchtem Küchenpapier warm und zähle die Keimlinge.',
    field: {
      testedCount: 'Samen getestet',
      sproutedCount: 'Samen gekeimt',
    },
    error: {
      testedCount: 'Gib eine ganze Zahl ab 1 ein',
      sproutedCount: 'Gib eine ganze Zahl ein, höchstens die getesteten Samen',
    },
    rate: '{{percent}} % gekeimt',
    rateOnDate: '{{percent}} % am {{date}}',
    lastTest: 'Letzte Probe: {{result}}',
    advice: {
      good: 'Gutes Saatgut. Säe wie gewohnt.',
      fair: 'Noch brauchbar. Säe dichter als sonst.',
      poor: 'Nur wenig wird aufgehen. Frisches Saatgut ist sicherer.',
    },
    save: 'Probe speichern',
    saved: 'Keimprobe gespeichert',
  },
};
