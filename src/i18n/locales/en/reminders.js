export default {
  channelName: 'Sowing reminders',
  sowingTitle: {
    indoor: 'Sow {{packet}} indoors',
    outdoor: 'Sow {{packet}} outdoors',
  },
  plannedToday: 'Planned for today',
  summaryTitle: '{{planCount}} sowings today',
  summaryItem: {
    indoor: '{{packet}} indoors',
    outdoor: '{{packet}} outdoors',
  },
  noticeTitle: 'Open Sowshelf to keep your reminders coming',
  noticeBody: 'You have more sowings planned from tomorrow.',
  offTitle: 'Reminders are off',
  offMessage:
    'Your plans are saved. Allow notifications to be reminded on the day.',
  savedWhileOff: 'Saved. Reminders are off.',
  turnOn: 'Turn on reminders',
};
