export default {
  subtitle_one: '{{count}} sachet de votre stock à semer',
  subtitle_other: '{{count}} sachets de votre stock à semer',
  emptySubtitle: 'Que semer dans votre stock',
  returnToCurrent: 'Revenir à ce mois-ci',
  planIt: 'Planifier',
  planLabel: 'Planifier : {{title}}, {{method}}',
  lastMonth: 'Dernier mois pour semer',
  until: 'Jusqu’à fin {{month}}',
  allYear: 'Toute l’année',
  planned: {
    sameMethod: 'Prévu le {{date}}',
    indoor: 'Prévu sous abri le {{date}}',
    outdoor: 'Prévu en pleine terre le {{date}}',
  },
  sown: {
    sameMethod: 'Semé le {{date}}',
    indoor: 'Semé sous abri le {{date}}',
    outdoor: 'Semé en pleine terre le {{date}}',
  },
  empty: {
    title: 'Rien à semer dans votre stock ce mois-ci',
    otherMonthTitle: 'Rien à semer dans votre stock en {{month}}',
    next: 'À suivre en {{month}} : {{names}}.',
    showNext: 'Voir {{month}}',
    noStock: 'Ajoutez un sachet et ses mois de semis apparaîtront ici.',
    noMonths:
      'Aucun de vos sachets en stock n’a de mois de semis. Ouvrez-en un dans votre grainothèque pour les ajouter.',
    openLibrary: 'Ouvrir la grainothèque',
  },
};
