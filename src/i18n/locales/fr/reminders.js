export default {
  channelName: 'Rappels de semis',
  sowingTitle: {
    indoor: 'Semez {{packet}} à l’intérieur',
    outdoor: 'Semez {{packet}} en extérieur',
  },
  plannedToday: 'Prévu aujourd’hui',
  summaryTitle: '{{planCount}} semis aujourd’hui',
  summaryItem: {
    indoor: '{{packet}} à l’intérieur',
    outdoor: '{{packet}} en extérieur',
  },
  noticeTitle: 'Ouvrez Sowshelf pour recevoir les prochains rappels',
  noticeBody: 'D’autres semis sont prévus à partir de demain.',
  offTitle: 'Les rappels sont désactivés',
  offMessage:
    'Vos semis sont enregistrés. Autorisez les notifications pour un rappel le jour même.',
  savedWhileOff: 'Enregistré. Les rappels sont désactivés.',
  turnOn: 'Activer les rappels',
};
