export default {
  importTitle: 'Tabelle importieren',
  step: {
    pick: 'Datei',
    columns: 'Spalten',
    preview: 'Vorschau',
  },
  stepLabel: 'Schritt {{number}} von {{total}}: {{name}}',
  pickTitle: 'Bring deine Saatgutliste mit',
  pickMessage:
    'Ein Tütchen pro Zeile, mit deinen eigenen Überschriften. Du prüfst alles, bevor es hinzugefügt wird.',
  pickFormats:
    'Excel (.xlsx), CSV oder TSV. Die Datei wird auf diesem Handy gelesen.',
  chooseFile: 'Datei auswählen',
  chooseAnotherFile: 'Andere Datei auswählen',
  task: {
    reading: 'Datei wird gelesen',
    checking: 'Zeilen werden gelesen',
    importing: 'Deine Tütchen werden hinzugefügt',
    undoing: 'Importierte Tütchen werden entfernt',
  },
  percent: '{{percent}} %',
  refusalTitle: {
    fileTooLarge: 'Diese Datei ist zu groß',
    tooManyRows: 'Diese Liste hat zu viele Zeilen',
    workbookTooLarge: 'Diese Arbeitsmappe enthält zu viel',
    notSpreadsheet: 'Das ist keine Tabelle',
    otherWorkbook: 'Bitte erst als .xlsx oder CSV speichern',
    damagedWorkbook: 'Diese Datei ist beschädigt',
    unclosedQuote: 'Zeile {{rowNumber}} hat ein loses Anführungszeichen',
    noRows: 'Diese Liste ist leer',
    unavailable: 'Die Datei ließ sich nicht öffnen',
  },
  refusalMessage: {
    fileTooLarge:
      'Die Grenze liegt bei {{megabytes}} MB. Entferne Bilder oder speichere die Liste als CSV.',
    tooManyRows:
      'Ein Import fasst bis zu {{rowLimit, number}} Zeilen. Teile die Liste in kleinere Dateien auf.',
    workbookTooLarge:
      'Sie ist zu groß für ein Handy. Speichere das Blatt mit deinem Saatgut als CSV.',
    notSpreadsheet: 'Wähle eine Excel- (.xlsx), CSV- oder TSV-Datei.',
    otherWorkbook:
      'Sowshelf kann keine .xls-, .ods- oder Numbers-Dateien öffnen und keine Arbeitsmappe mit Passwort.',
    damagedWorkbook:
      'Öffne sie in deiner Tabellen-App und speichere sie noch einmal.',
    unclosedQuote:
      'Die folgenden Zeilen würden ineinanderlaufen. Entferne es und speichere die Datei erneut.',
    noRows: 'Die Datei hat keine Zeilen mit Tütchen.',
    unavailable:
      'Liegt sie in der Cloud, lade sie auf dieses Handy und versuche es erneut.',
  },
  columnsTitle: 'Spalten prüfen',
  columnsMessage: 'Tippe auf eine Spalte, um ihr Ziel zu ändern.',
  rowCount_one: '{{count}} Zeile',
  rowCount_other: '{{count}} Zeilen',
  includeSheet: 'Blatt „{{name}}“ importieren',
  unnamedColumn: 'Spalte {{letter}}',
  unmapped: 'Kein Feld',
  addedToNotes: 'Kommt in die Notizen',
  leftOut: 'Wird ausgelassen',
  keepUnmapped: 'Spalten ohne Feld in die Notizen übernehmen',
  unitLabel: 'Einheit von „{{column}}“',
  missingNameTitle: 'In welcher Spalte stehen die Namen?',
  missingNameMessage: 'Tippe auf die Spalte mit den Kulturen und wähle „Name“.',
  noSheetMessage: 'Schalte mindestens ein Blatt ein.',
  dateQuestion: 'Welches Datum ist {{date}}?',
  dateQuestionHint: 'Deine Antwort gilt für die ganze Spalte „{{column}}“.',
  showPreview: 'Vorschau anzeigen',
  field: {
    sowingMonths: 'Aussaatmonate',
    sowingMethod: 'Drinnen oder draußen',
    frostWindows: 'Wochen ab Frost',
    germTemperature: 'Keimtemperatur',
    usedUp: 'Aufgebraucht (ja oder nein)',
  },
  previewView: 'Anzeigen',
  packetsTab: 'Tütchen ({{total}})',
  problemsTab: 'Probleme ({{total}})',
  duplicate: 'Doppelt',
  duplicateCount_one: '{{count}} Tütchen ist schon in deiner Sammlung',
  duplicateCount_other: '{{count}} Tütchen sind schon in deiner Sammlung',
  skipDuplicates: 'Doppelte überspringen',
  problemsNotice_one: '{{count}} Zelle oder Zeile war nicht lesbar.',
  problemsNotice_other: '{{count}} Zellen oder Zeilen waren nicht lesbar.',
  allRead: 'Alle Zeilen wurden ohne Probleme gelesen.',
  rowLabel: 'Zeile {{rowNumber}}',
  problem: {
    unreadable: 'Nicht lesbar. Bleibt in den Notizen des Tütchens.',
    outOfRange: 'Zu hoch oder zu niedrig. Bleibt in den Notizen des Tütchens.',
    ambiguousDate:
      'Tag oder Monat könnte vorn stehen. Bleibt in den Notizen des Tütchens.',
    ambiguousNumber:
      'Könnte eine Dezimal- oder Tausenderzahl sein. Bleibt in den Notizen des Tütchens.',
    tooLong:
      'Zu lang und deshalb gekürzt. Der ganze Text steht in den Notizen des Tütchens.',
    notesTooLong: 'Die Notizen sind voll, deshalb fehlt dieser letzte Teil.',
    extraCell:
      'Diese Zelle hat keine Überschrift; die Zeile ist vielleicht verrutscht. Bleibt in den Notizen des Tütchens.',
    missingName: 'Diese Zeile hat keinen Namen und wird nicht importiert.',
    notPacket:
      'Das sieht nach einer Summe oder Fußnote aus und wird nicht importiert.',
  },
  importCount_one: '{{count}} Tütchen importieren',
  importCount_other: '{{count}} Tütchen importieren',
  nothingToImport: 'Nichts Neues zu importieren',
  importedCount_one: '{{count}} Tütchen importiert',
  importedCount_other: '{{count}} Tütchen importiert',
  importedMessage: 'Deine Liste ist jetzt in deiner Sammlung.',
  summary: {
    duplicates: 'Doppelte übersprungen',
    rows: 'Zeilen ausgelassen',
    cells: 'Zellen in den Notizen',
    notes: 'Notizen gekürzt',
  },
  openLibrary: 'Zur Sammlung',
  importUndone: 'Import rückgängig gemacht',
  exportTitle: 'Exportieren',
  exportMessage: 'CSV-Dateien für Excel, Numbers und Google Tabellen.',
  exportName: {
    packets: 'Tütchen',
    plans: 'Aussaaten und Verlauf',
  },
  exportDescription: {
    packets:
      'Alles zu jedem Tütchen außer den Fotos. Du kannst diese Datei wieder importieren.',
    plans: 'Alles, was du geplant, gesät oder ausgelassen hast, nach Datum.',
  },
  exportAction: {
    packets: 'Tütchen exportieren',
    plans: 'Aussaaten exportieren',
  },
  fileName: {
    packets: 'tuetchen',
    plans: 'aussaaten',
  },
  planCount_one: '{{count}} Aussaat',
  planCount_other: '{{count}} Aussaaten',
  noPlans: 'Noch keine Aussaaten',
  exportFailed:
    'Die Datei ließ sich nicht teilen. Prüfe, ob auf dem Handy Speicher frei ist, und versuche es erneut.',
  exportEmptyTitle: 'Noch nichts zu exportieren',
  exportEmptyMessage:
    'Sobald du Tütchen hast, kannst du sie samt Aussaaten als Tabelle mitnehmen.',
  planColumn: {
    date: 'Datum',
    method: 'Wo',
    status: 'Status',
    quantity: 'Menge',
    note: 'Notiz',
  },
  planStatus: {
    planned: 'Geplant',
    done: 'Gesät',
    skipped: 'Ausgelassen',
  },
  frostMessage:
    'Einige dieser Tütchen rechnen ab dem Frost. Gib die üblichen Termine für deinen Garten ein, dann bekommen sie ihre Monate.',
};
