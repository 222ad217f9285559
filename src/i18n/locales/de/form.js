export default {
  title: {
    review: 'Prüfen',
    add: 'Neues Tütchen',
    edit: 'Tütchen bearbeiten',
  },
  save: 'Speichern',
  saveAndScanNext: 'Speichern und weiter scannen',
  saveFailed:
    'Das Foto konnte nicht gespeichert werden. Gib Speicher frei oder nimm es neu auf.',
  deletedElsewhere:
    'Dieses Tütchen wurde auf einem anderen Gerät gelöscht. Beim Speichern wird es neu angelegt.',
  notFound: 'Nicht erkannt',
  germinatesFrom: 'Keimt ab',
  germinatesUpTo: 'Keimt bis',
  dateExample: 'Monat, Jahr',
  storageExample: 'z. B. Dose 2',
  unreadableScan: {
    title: 'Dieses Foto war nicht lesbar',
    message:
      'Dein Foto bleibt erhalten. Trage den Namen selbst ein oder versuche es bei gleichmäßigem Licht mit flachem Tütchen erneut.',
    retry: 'Erneut scannen',
  },
  photos: {
    title: 'Fotos',
    subtitle: 'Vorder- und Rückseite des Tütchens',
    scanTitle: 'Vom Tütchen gelesen',
    scanSubtitle: 'Ergänze die markierten Felder, wenn du magst',
    rawText: 'Text auf dem Tütchen',
    add: {
      front: 'Vorderseite ergänzen',
      back: 'Rückseite ergänzen',
    },
    change: {
      front: 'Vorderseite ändern',
      back: 'Rückseite ändern',
    },
    remove: 'Foto entfernen',
  },
  frost: {
    title: 'Wann gibt es bei dir Frost?',
    message:
      'Dieses Tütchen rechnet ab dem Frost. Gib einmal die üblichen Termine für deinen Garten ein, dann bekommt jedes solche Tütchen seine Monate.',
    decline: 'Später in den Einstellungen',
  },
  suggestion: {
    title: 'Vorschlag: übliche Monate für diese Kultur',
    accept: 'Monate übernehmen',
  },
  duplicate: {
    title: 'Schon in deiner Sammlung',
    message: {
      inStock:
        'Du hast {{title}} vorrätig. Auffüllen ergänzt auch fehlende Angaben.',
      usedUp:
        'Du hast {{title}} als aufgebraucht markiert. Auffüllen ergänzt auch fehlende Angaben.',
    },
    open: 'Öffnen',
    restock: 'Auffüllen',
    keep: 'Beide behalten',
  },
  error: {
    nameRequired: 'Gib einen Namen ein',
    tooLong: 'Verwende höchstens {{count}} Zeichen',
    tooLarge: 'Höchstens {{limit}}',
    tooSmall: 'Mindestens {{limit}}',
    temperatureOrder: 'Darf nicht über der höchsten Temperatur liegen',
  },
  unreadable: {
    text: 'Entferne die unsichtbaren Zeichen aus diesem Text',
    number: 'Gib eine ganze Zahl ein',
    length: 'Gib eine Zahl ein, etwa 0,5 oder 1/4',
    temperature: 'Gib eine Zahl ein',
    date: 'Schreibe es wie 2028, Dez 2028 oder 3. Dez 2028',
  },
};
