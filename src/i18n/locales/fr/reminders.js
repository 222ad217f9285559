export default {
  channelName: 'Rappels de semis',
  sowingTitle: {
    indoor: 'Semez {{packet}} sous abri',
    outdoor: 'Semez {{packet}} en pleine terre',
  },
  plannedToday: 'Prévu aujourd’hui',
  summaryTitle: '{{planCount}} semis aujourd’hui',
  summaryItem: {
    indoor: '{{packet}} sous abri',
    outdoor: '{{packet}} en pleine terre',
  },
  noticeTitle: 'Ouvrez Sowshelf pour recevoir les prochains rappels',
  noticeBody: 'D’autres semis sont prévus à partir de demain.',
  offTitle: 'Les rappels sont désactivés',
  offMessage:
    'Vos semis sont enregistrés. Autorisez les notifications pour un rappel le jour même.',
  savedWhileOff: 'Enregistré. Les rappels sont désactivés.',
  turnOn: 'Activer les rappels',
};
