export default {
  importTitle: 'Importer un tableau',
  step: {
    pick: 'Fichier',
    columns: 'Colonnes',
    preview: 'Aperçu',
  },
  stepLabel: 'Étape {{number}} sur {{total}} : {{name}}',
  pickTitle: 'Reprenez votre liste de graines',
  pickMessage:
    'Un sachet par ligne, avec vos propres en-têtes. Vous vérifiez tout avant l’ajout.',
  pickFormats: 'Excel (.xlsx), CSV ou TSV. Le fichier est lu sur ce téléphone.',
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  task: {
    reading: 'Lecture du fichier',
    checking: 'Lecture des lignes',
    importing: 'Ajout de vos sachets',
    undoing: 'Retrait des sachets importés',
  },
  percent: '{{percent}} %',
  refusalTitle: {
    fileTooLarge: 'Ce fichier est trop volumineux',
    tooManyRows: 'Cette liste a trop de lignes',
    workbookTooLarge: 'Ce classeur contient trop de données',
    notSpreadsheet: 'Ce n’est pas un tableau',
    otherWorkbook: 'Enregistrez-le d’abord en .xlsx ou CSV',
    damagedWorkbook: 'Ce fichier est endommagé',
    unclosedQuote: 'La ligne {{rowNumber}} a un guillemet isolé',
    noRows: 'Cette liste est vide',
    unavailable: 'Impossible d’ouvrir le fichier',
  },
  refusalMessage: {
    fileTooLarge:
      'La limite est de {{megabytes}} Mo. Retirez les images ou enregistrez la liste en CSV.',
    tooManyRows:
      'Un import accepte jusqu’à {{rowLimit, number}} lignes. Divisez la liste en fichiers plus petits.',
    workbookTooLarge:
      'Il est trop lourd pour un téléphone. Enregistrez la feuille de vos graines en CSV.',
    notSpreadsheet: 'Choisissez un fichier Excel (.xlsx), CSV ou TSV.',
    otherWorkbook:
      'Sowshelf ne peut pas ouvrir les fichiers .xls, .ods ou Numbers, ni un classeur protégé par mot de passe.',
    damagedWorkbook:
      'Ouvrez-le dans votre tableur et enregistrez-le à nouveau.',
    unclosedQuote:
      'Les lignes suivantes seraient fusionnées. Retirez-le et enregistrez à nouveau le fichier.',
    noRows: 'Le fichier n’a aucune ligne de sachet.',
    unavailable:
      'S’il est dans le cloud, téléchargez-le sur ce téléphone et réessayez.',
  },
  columnsTitle: 'Vérifiez les colonnes',
  columnsMessage: 'Touchez une colonne pour changer sa destination.',
  rowCount_one: '{{count}} ligne',
  rowCount_other: '{{count}} lignes',
  includeSheet: 'Importer la feuille « {{name}} »',
  unnamedColumn: 'Colonne {{letter}}',
  unmapped: 'Aucun champ',
  addedToNotes: 'Ajoutée aux notes',
  leftOut: 'Ignorée',
  keepUnmapped: 'Ajouter aux notes les colonnes sans champ',
  unitLabel: 'Unité de « {{column}} »',
  missingNameTitle: 'Quelle colonne contient les noms ?',
  missingNameMessage: 'Touchez la colonne des cultures et choisissez Nom.',
  noSheetMessage: 'Activez au moins une feuille.',
  dateQuestion: 'Quelle date est le {{date}} ?',
  dateQuestionHint: 'Votre réponse vaut pour toute la colonne « {{column}} ».',
  showPreview: 'Voir les sachets',
  field: {
    sowingMonths: 'Mois de semis',
    sowingMethod: 'Sous abri ou pleine terre',
    frostWindows: 'Semaines par rapport au gel',
    germTemperature: 'Température de germination',
    usedUp: 'Épuisé (oui ou non)',
  },
  previewView: 'Afficher',
  packetsTab: 'Sachets ({{total}})',
  problemsTab: 'Problèmes ({{total}})',
  duplicate: 'Doublon',
  duplicateCount_one: '{{count}} sachet est déjà dans votre grainothèque',
  duplicateCount_other: '{{count}} sachets sont déjà dans votre grainothèque',
  skipDuplicates: 'Ignorer les doublons',
  problemsNotice_one: '{{count}} cellule ou ligne n’a pas pu être lue.',
  problemsNotice_other: '{{count}} cellules ou lignes n’ont pas pu être lues.',
  allRead: 'Toutes les lignes ont été lues sans problème.',
  rowLabel: 'Ligne {{rowNumber}}',
  problem: {
    unreadable: 'Illisible. Conservé dans les notes du sachet.',
    outOfRange: 'Trop élevé ou trop bas. Conservé dans les notes du sachet.',
    ambiguousDate:
      'Le jour ou le mois peut venir en premier. Conservé dans les notes du sachet.',
    ambiguousNumber:
      'Décimale ou milliers ? Conservé dans les notes du sachet.',
    tooLong:
      'Trop long, donc raccourci. Le texte entier est dans les notes du sachet.',
    notesTooLong: 'Les notes sont pleines, cette fin est donc ignorée.',
    extraCell:
      'Cette cellule n’a pas d’en-tête ; la ligne est peut-être décalée. Conservé dans les notes du sachet.',
    missingName: 'Cette ligne n’a pas de nom et n’est pas importée.',
    notPacket:
      'Cela ressemble à un total ou à une note de bas de page et n’est pas importé.',
  },
  importCount_one: 'Importer {{count}} sachet',
  importCount_other: 'Importer {{count}} sachets',
  nothingToImport: 'Rien de nouveau à importer',
  importedCount_one: '{{count}} sachet importé',
  importedCount_other: '{{count}} sachets importés',
  importedMessage: 'Votre liste est maintenant dans votre grainothèque.',
  summary: {
    duplicates: 'Doublons ignorés',
    rows: 'Lignes ignorées',
    cells: 'Cellules conservées dans les notes',
    notes: 'Notes raccourcies',
  },
  openLibrary: 'Ouvrir la grainothèque',
  importUndone: 'Import annulé',
  exportTitle: 'Exporter',
  exportMessage:
    'Des fichiers CSV à ouvrir dans Excel, Numbers et Google Sheets.',
  exportName: {
    packets: 'Sachets',
    plans: 'Semis et historique',
  },
  exportDescription: {
    packets:
      'Tout sur chaque sachet, sauf ses photos. Vous pouvez réimporter ce fichier.',
    plans: 'Tous les semis prévus, faits ou ignorés, par date.',
  },
  exportAction: {
    packets: 'Exporter les sachets',
    plans: 'Exporter les semis',
  },
  fileName: {
    packets: 'sachets',
    plans: 'semis',
  },
  planCount_one: '{{count}} semis',
  planCount_other: '{{count}} semis',
  noPlans: 'Pas encore de semis',
  exportFailed:
    'Le fichier n’a pas pu être partagé. Vérifiez l’espace libre du téléphone et réessayez.',
  exportEmptyTitle: 'Rien à exporter pour l’instant',
  exportEmptyMessage:
    'Dès que vous aurez des sachets, vous pourrez les emporter avec vos semis dans un tableau.',
  planColumn: {
    date: 'Date',
    method: 'Où',
    status: 'Statut',
    quantity: 'Quantité',
    note: 'Note',
  },
  planStatus: {
    planned: 'Prévu',
    done: 'Semé',
    skipped: 'Ignoré',
  },
  frostMessage:
    'Certains de ces sachets comptent à partir des gelées. Saisissez les dates habituelles de votre jardin et ils auront leurs mois.',
};
