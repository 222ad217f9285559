export default {
  units: 'Units',
  metric: 'Metric (cm, °C)',
  imperial: 'Imperial (in, °F)',
  reminderTime: 'Reminder time',
  reminderTimeExplanation:
    'On the day of a planned sowing, Sowshelf reminds you at this time.',
  remindAt: 'Remind me at',
  notifications: 'Notifications',
  on: 'On',
  off: 'Off',
  frostDates: 'Frost dates',
  frostDatesExplanation:
    'Some packets say “6 weeks before the last frost”. Enter the usual dates for your garden and their sowing months follow.',
  language: 'Language',
  deviceLanguage: 'Same as my phone',
  sync: 'Sync',
  syncExplanation:
    'Everything is saved on this phone first, then copied to your account and your other devices.',
  syncNow: 'Sync now',
  syncState: {
    syncing: 'Syncing…',
    offline: 'Offline',
    rejected: 'Needs attention',
    failed: 'Could not sync',
    pending: 'Changes waiting',
    synced: 'Up to date',
  },
  pendingChanges_one: '{{count}} change is only on this phone',
  pendingChanges_other: '{{count}} changes are only on this phone',
  lastSyncedToday: 'Last synced today at {{time}}',
  lastSynced: 'Last synced on {{date}} at {{time}}',
  rejected: {
    packet:
      'This packet was not accepted. Check its details and save it again.',
    plan: 'A plan for this packet was not accepted. Check it and save it again.',
    settings:
      'Your settings were not accepted. Check them and change one to try again.',
  },
  rejectedOverLimit:
    'Your account is full. Delete packets or plans you no longer need, then save this one again.',
  openPacket: 'Open packet',
  import: 'Import a spreadsheet',
  export: 'Export my seeds',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Everything is safe in your account. Reminders stop on this phone until you sign in again.',
  signOutLoss_one:
    '{{count}} change has not been synced and will be lost. Stay signed in and sync first to keep it.',
  signOutLoss_other:
    '{{count}} changes have not been synced and will be lost. Stay signed in and sync first to keep them.',
  signOutAnyway: 'Sign out anyway',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'All packets, photos and plans of {{email}} will be deleted from our server and this phone. This cannot be undone.',
  deleteConfirm: 'Delete everything',
  deleted: 'Your account has been deleted',
  deleteOffline: 'Connect to the internet to delete your account',
  version: 'Sowshelf {{version}}',
  privacy: 'Privacy policy',
};
