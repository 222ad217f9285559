export default {
  channelName: 'Zaaiherinneringen',
  sowingTitle: {
    indoor: 'Zaai {{packet}} binnen',
    outdoor: 'Zaai {{packet}} buiten',
  },
  plannedToday: 'Voor vandaag gepland',
  summaryTitle: 'Vandaag {{planCount}} zaaimomenten',
  summaryItem: {
    indoor: '{{packet}} binnen',
    outdoor: '{{packet}} buiten',
  },
  noticeTitle: 'Open Sowshelf om herinneringen te blijven krijgen',
  noticeBody: 'Vanaf morgen staan er meer zaaimomenten gepland.',
  offTitle: 'Herinneringen staan uit',
  offMessage:
    'Je planning is opgeslagen. Sta meldingen toe voor een herinnering op de dag zelf.',
  savedWhileOff: 'Opgeslagen. Herinneringen staan uit.',
  turnOn: 'Herinneringen aanzetten',
};
