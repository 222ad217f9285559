export default {
  title: {
    review: 'Vérifier',
    add: 'Ajouter un sachet',
    edit: 'Modifier le sachet',
  },
  save: 'Enregistrer',
  saveAndScanNext: 'Enregistrer et scanner le suivant',
  saveFailed:
    'La photo n’a pas pu être enregistrée. Libérez de l’espace ou reprenez-la.',
  deletedElsewhere:
    'Ce sachet a été supprimé sur un autre appareil. L’enregistrer en créera un nouveau.',
  notFound: 'Non trouvé',
  germinatesFrom: 'Germe dès',
  germinatesUpTo: 'Germe jusqu’à',
  dateExample: 'Mois, année',
  storageExample: 'ex. Boîte 2',
  unreadableScan: {
    title: 'Cette photo n’a pas pu être lue',
    message:
      'Votre photo est conservée. Saisissez le nom vous-même, ou réessayez sous une lumière uniforme, sachet à plat.',
    retry: 'Scanner à nouveau',
  },
  photos: {
    title: 'Photos',
    subtitle: 'Le recto et le verso du sachet',
    scanTitle: 'Lu sur votre sachet',
    scanSubtitle: 'Complétez les champs surlignés si vous le souhaitez',
    rawText: 'Texte du sachet',
    add: {
      front: 'Ajouter le recto',
      back: 'Ajouter le verso',
    },
    change: {
      front: 'Changer le recto',
      back: 'Changer le verso',
    },
    remove: 'Retirer la photo',
  },
  frost: {
    title: 'Quand gèle-t-il chez vous ?',
    message:
      'Ce sachet compte à partir des gelées. Saisissez une fois les dates habituelles de votre jardin et chaque sachet de ce type aura ses mois.',
    decline: 'Plus tard, dans les réglages',
  },
  suggestion: {
    title: 'Suggestion : mois habituels pour cette culture',
    accept: 'Utiliser ces mois',
  },
  duplicate: {
    title: 'Déjà dans votre grainothèque',
    message: {
      inStock:
        'Vous avez {{title}} en stock. Le réassortir ajoute aussi les informations manquantes.',
      usedUp:
        'Vous avez {{title}}, marqué comme épuisé. Le réassortir ajoute aussi les informations manquantes.',
    },
    open: 'L’ouvrir',
    restock: 'Le réassortir',
    keep: 'Garder les deux',
  },
  error: {
    nameRequired: 'Saisissez un nom',
    tooLong: 'Utilisez au plus {{count}} caractères',
    tooLarge: 'Au plus {{limit}}',
    tooSmall: 'Au moins {{limit}}',
    temperatureOrder: 'Ne doit pas dépasser la température maximale',
  },
  unreadable: {
    text: 'Retirez les caractères invisibles de ce texte',
    number: 'Saisissez un nombre entier',
    length: 'Saisissez un nombre, comme 0,5 ou 1/4',
    temperature: 'Saisissez un nombre',
    date: 'Écrivez par exemple 2028, déc 2028 ou 3 déc 2028',
  },
};
