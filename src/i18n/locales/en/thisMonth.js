export default {
  subtitle_one: '{{count}} packet from your stock to sow',
  subtitle_other: '{{count}} packets from your stock to sow',
  emptySubtitle: 'What to sow from your stock',
  returnToCurrent: 'Back to this month',
  planIt: 'Plan it',
  planLabel: 'Plan it: {{title}}, {{method}}',
  lastMonth: 'Last month to sow',
  until: 'Until {{month}}',
  allYear: 'All year',
  planned: {
    sameMethod: 'Planned for {{date}}',
    indoor: 'Planned indoors for {{date}}',
    outdoor: 'Planned outdoors for {{date}}',
  },
  sown: {
    sameMethod: 'Sown {{date}}',
    indoor: 'Sown indoors {{date}}',
    outdoor: 'Sown outdoors {{date}}',
  },
  empty: {
    title: 'Nothing from your stock to sow this month',
    otherMonthTitle: 'Nothing from your stock to sow in {{month}}',
    next: 'Next up in {{month}}: {{names}}.',
    showNext: 'Look at {{month}}',
    noStock: 'Add a packet and its sowing months show up here.',
    noMonths:
      'None of your packets in stock has sowing months yet. Open one in your library to add them.',
    openLibrary: 'Open the library',
  },
};
