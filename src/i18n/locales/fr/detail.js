export default {
  edit: 'Modifier',
  more: 'Autres actions',
  addToPlan: 'Planifier',
  markUsedUp: 'Sachet épuisé',
  sowNow: 'À semer',
  viewPhotos: 'Voir les photos',
  addPhotos: 'Ajouter des photos',
  uploadFailed:
    'Une photo n’a pas pu être envoyée. Elle n’est que sur ce téléphone.',
  addMonths: 'Ajouter les mois de semis',
  setFrostDates: 'Indiquer vos dates de gel',
  frostWindow: '{{method}} : {{timing}}',
  germination: 'Germination',
  toSprout: 'Levée',
  dayCount_one: '{{count}} jour',
  dayCount_other: '{{count}} jours',
  aboutPacket: 'À propos du sachet',
  addedOn: 'Ajouté le',
  plans: 'Semis prévus',
  noPlans:
    'Rien de prévu. Planifiez un semis pour recevoir un rappel le jour même.',
  pastSowings: 'Semis passés',
  showAll: 'Afficher les {{total}}',
  notes: {
    placeholder: 'Comment a-t-il poussé ? Que feriez-vous autrement ?',
    autosave: 'Enregistré au fil de la saisie',
    length: '{{length}} caractères sur {{maxLength}}',
    done: 'Terminé',
  },
  delete: {
    action: 'Supprimer le sachet',
    title: 'Supprimer {{title}} ?',
    message:
      'Le sachet, ses photos et ses notes seront supprimés. Cette action est définitive.',
    messageWithPlans_one:
      '{{count}} semis sera supprimé avec le sachet, ses photos et ses notes. Cette action est définitive.',
    messageWithPlans_other:
      '{{count}} semis seront supprimés avec le sachet, ses photos et ses notes. Cette action est définitive.',
    done: '{{title}} : sachet supprimé',
  },
  missing: {
    title: 'Ce sachet a été supprimé',
    message:
      '{{title}} a été supprimé sur un autre appareil. Vous pouvez le rajouter avec ses informations et vos notes, mais sans ses photos ni ses semis.',
    restore: 'Le rajouter',
    leave: 'Revenir en arrière',
  },
  restock: {
    action: 'Réassortir',
    isFreshSeed: 'Ce sont des graines fraîches',
    replacesDates:
      'La date limite, l’année d’ensachage et le test de germination des anciennes graines sont effacés. Les notes et les semis restent.',
    keepsDates: 'Le sachet revient en stock avec les dates qu’il avait.',
    bestBefore: 'Nouvelle date limite',
    optional: 'Laissez vide si le sachet n’a pas de date',
    save: 'Mettre en stock',
    done: '{{title}} : de nouveau en stock',
  },
  viability: {
    reason: {
      bestBefore: 'Sa date limite, {{date}}, est dépassée.',
      seedLife_one:
        'Il a été ensaché en {{packedYear}}, et ces graines se gardent en général {{count}} an.',
      seedLife_other:
        'Il a été ensaché en {{packedYear}}, et ces graines se gardent en général {{count}} ans.',
    },
    test: 'Test de germination',
    record: 'Noter un test de germination',
    instructions:
      'Les vieilles graines lèvent souvent encore. Gardez-en dix au chaud sur un essuie-tout humide une à deux semaines, puis comptez les germes.',
    field: {
      testedCount: 'Graines testées',
      sproutedCount: 'Graines germées',
    },
    error: {
      testedCount: 'Saisissez un nombre entier, 1 ou plus',
      sproutedCount:
        'Saisissez un nombre entier, au plus le nombre de graines testées',
    },
    rate: '{{percent}} % de levée',
    rateOnDate: '{{percent}} % le {{date}}',
    lastTest: 'Dernier test : {{result}}',
    advice: {
      good: 'De bonnes graines. Semez comme d’habitude.',
      fair: 'Encore utilisables. Semez plus dru.',
      poor: 'Peu lèveront. Mieux vaut des graines fraîches.',
    },
    save: 'Enregistrer le test',
    saved: 'Test de germination enregistré',
  },
};
