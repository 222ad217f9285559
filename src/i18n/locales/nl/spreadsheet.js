export default {
  importTitle: 'Spreadsheet importeren',
  step: {
    pick: 'Bestand',
    columns: 'Kolommen',
    preview: 'Voorbeeld',
  },
  stepLabel: 'Stap {{number}} van {{total}}: {{name}}',
  pickTitle: 'Neem je zadenlijst mee',
  pickMessage:
    'Eén zakje per rij, met je eigen kolomkoppen. Je controleert alles voordat het wordt toegevoegd.',
  pickFormats:
    'Excel (.xlsx), CSV of TSV. Het bestand wordt op deze telefoon gelezen.',
  chooseFile: 'Kies een bestand',
  chooseAnotherFile: 'Kies een ander bestand',
  task: {
    reading: 'Bestand lezen',
    checking: 'Rijen lezen',
    importing: 'Je zakjes toevoegen',
    undoing: 'Geïmporteerde zakjes verwijderen',
  },
  percent: '{{percent}}%',
  refusalTitle: {
    fileTooLarge: 'Dit bestand is te groot',
    tooManyRows: 'Deze lijst heeft te veel rijen',
    workbookTooLarge: 'Deze werkmap bevat te veel',
    notSpreadsheet: 'Dit is geen spreadsheet',
    otherWorkbook: 'Sla het eerst op als .xlsx of CSV',
    damagedWorkbook: 'Dit bestand is beschadigd',
    unclosedQuote: 'Rij {{rowNumber}} heeft een los aanhalingsteken',
    noRows: 'Deze lijst is leeg',
    unavailable: 'Het bestand kon niet worden geopend',
  },
  refusalMessage: {
    fileTooLarge:
      'De grens is {{megabytes}} MB. Verwijder afbeeldingen of sla de lijst op als CSV.',
    tooManyRows:
      'Een import kan tot {{rowLimit, number}} rijen aan. Verdeel de lijst over kleinere bestanden.',
    workbookTooLarge:
      'Hij is te groot om op een telefoon te openen. Sla het blad met je zaden op als CSV.',
    notSpreadsheet: 'Kies een Excel- (.xlsx), CSV- of TSV-bestand.',
    otherWorkbook:
      'Sowshelf kan geen .xls-, .ods- of Numbers-bestanden openen, en geen werkmap met een wachtwoord.',
    damagedWorkbook: 'Open het in je spreadsheet-app en sla het opnieuw op.',
    unclosedQuote:
      'Daardoor zouden de rijen erna in elkaar overlopen. Haal het weg en sla het bestand opnieuw op.',
    noRows: 'Het bestand heeft geen rijen met zakjes.',
    unavailable:
      'Staat het in de cloud? Download het dan naar deze telefoon en probeer het opnieuw.',
  },
  columnsTitle: 'Controleer de kolommen',
  columnsMessage: 'Tik op een kolom om te kiezen waar die terechtkomt.',
  rowCount_one: '{{count}} rij',
  rowCount_other: '{{count}} rijen',
  includeSheet: 'Blad ‘{{name}}’ importeren',
  unnamedColumn: 'Kolom {{letter}}',
  unmapped: 'Geen veld',
  addedToNotes: 'Komt bij de notities',
  leftOut: 'Weggelaten',
  keepUnmapped: 'Zet kolommen zonder veld bij de notities',
  unitLabel: 'Eenheid van ‘{{column}}’',
  missingNameTitle: 'In welke kolom staan de namen?',
  missingNameMessage: 'Tik op de kolom met de gewassen en kies Naam.',
  noSheetMessage: 'Zet minstens één blad aan.',
  dateQuestion: 'Welke datum is {{date}}?',
  dateQuestionHint: 'Je antwoord geldt voor de hele kolom ‘{{column}}’.',
  showPreview: 'Bekijk de zakjes',
  field: {
    sowingMonths: 'Zaaimaanden',
    sowingMethod: 'Binnen of buiten',
    frostWindows: 'Weken vanaf de vorst',
    germTemperature: 'Kiemtemperatuur',
    usedUp: 'Op (ja of nee)',
  },
  previewView: 'Toon',
  packetsTab: 'Zakjes ({{total}})',
  problemsTab: 'Problemen ({{total}})',
  duplicate: 'Dubbel',
  duplicateCount_one: '{{count}} zakje staat al in je bibliotheek',
  duplicateCount_other: '{{count}} zakjes staan al in je bibliotheek',
  skipDuplicates: 'Dubbele overslaan',
  problemsNotice_one: '{{count}} cel of rij kon niet worden gelezen.',
  problemsNotice_other: '{{count}} cellen of rijen konden niet worden gelezen.',
  allRead: 'Alle rijen zijn zonder problemen gelezen.',
  rowLabel: 'Rij {{rowNumber}}',
  problem: {
    unreadable: 'Niet te lezen. Bewaard in de notities van het zakje.',
    outOfRange: 'Te hoog of te laag. Bewaard in de notities van het zakje.',
    ambiguousDate:
      'De dag of de maand kan voorop staan. Bewaard in de notities van het zakje.',
    ambiguousNumber:
      'Kan een decimaal getal of een duizendtal zijn. Bewaard in de notities van het zakje.',
    tooLong:
      'Te lang en daarom ingekort. De hele tekst staat in de notities van het zakje.',
    notesTooLong: 'De notities zijn vol, dus dit laatste stuk valt weg.',
    extraCell:
      'Deze cel heeft geen kop; de rij is misschien verschoven. Bewaard in de notities van het zakje.',
    missingName: 'Deze rij heeft geen naam en wordt niet geïmporteerd.',
    notPacket: 'Dit lijkt een totaal of voetnoot en wordt niet geïmporteerd.',
  },
  importCount_one: '{{count}} zakje importeren',
  importCount_other: '{{count}} zakjes importeren',
  nothingToImport: 'Niets nieuws te importeren',
  importedCount_one: '{{count}} zakje geïmporteerd',
  importedCount_other: '{{count}} zakjes geïmporteerd',
  importedMessage: 'Je lijst staat nu in je bibliotheek.',
  summary: {
    duplicates: 'Dubbele overgeslagen',
    rows: 'Rijen weggelaten',
    cells: 'Cellen bewaard in de notities',
    notes: 'Notities ingekort',
  },
  openLibrary: 'Naar de bibliotheek',
  importUndone: 'Import ongedaan gemaakt',
  exportTitle: 'Exporteren',
  exportMessage:
    'CSV-bestanden die je opent in Excel, Numbers en Google Spreadsheets.',
  exportName: {
    packets: 'Zakjes',
    plans: 'Zaaimomenten en logboek',
  },
  exportDescription: {
    packets:
      'Alles over elk zakje, behalve de foto’s. Je kunt dit bestand weer importeren.',
    plans: 'Alles wat je hebt gepland, gezaaid of overgeslagen, op datum.',
  },
  exportAction: {
    packets: 'Zakjes exporteren',
    plans: 'Zaaimomenten exporteren',
  },
  fileName: {
    packets: 'zakjes',
    plans: 'zaaimomenten',
  },
  planCount_one: '{{count}} zaaimoment',
  planCount_other: '{{count}} zaaimomenten',
  noPlans: 'Nog geen zaaimomenten',
  exportFailed:
    'Het bestand kon niet worden gedeeld. Controleer of er ruimte vrij is op je telefoon en probeer het opnieuw.',
  exportEmptyTitle: 'Nog niets te exporteren',
  exportEmptyMessage:
    'Zodra je zakjes hebt, kun je ze met je zaaimomenten meenemen als spreadsheet.',
  planColumn: {
    date: 'Datum',
    method: 'Waar',
    status: 'Status',
    quantity: 'Hoeveelheid',
    note: 'Notitie',
  },
  planStatus: {
    planned: 'Gepland',
    done: 'Gezaaid',
    skipped: 'Overgeslagen',
  },
  frostMessage:
    'Sommige van deze zakjes rekenen vanaf de vorst. Vul de gebruikelijke data voor je tuin in, dan krijgen ze hun maanden.',
};
