export default {
  channelName: 'Aussaat-Erinnerungen',
  sowingTitle: {
    indoor: '{{packet}} drinnen vorziehen',
    outdoor: '{{packet}} draußen säen',
  },
  plannedToday: 'Für heute geplant',
  summaryTitle: 'Heute {{planCount}} Aussaaten',
  summaryItem: {
    indoor: '{{packet}} drinnen',
    outdoor: '{{packet}} draußen',
  },
  noticeTitle: 'Öffne Sowshelf für weitere Erinnerungen',
  noticeBody: 'Ab morgen sind weitere Aussaaten geplant.',
  offTitle: 'Erinnerungen sind aus',
  offMessage:
    'Deine Planung ist gespeichert. Erlaube Mitteilungen, um am Tag erinnert zu werden.',
  savedWhileOff: 'Gespeichert. Erinnerungen sind aus.',
  turnOn: 'Erinnerungen einschalten',
};
