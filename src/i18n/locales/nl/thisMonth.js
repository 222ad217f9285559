export default {
  subtitle_one: '{{count}} zakje uit je voorraad te zaaien',
  subtitle_other: '{{count}} zakjes uit je voorraad te zaaien',
  emptySubtitle: 'Wat je uit je voorraad kunt zaaien',
  returnToCurrent: 'Terug naar deze maand',
  planIt: 'Plannen',
  planLabel: 'Plannen: {{title}}, {{method}}',
  lastMonth: 'Laatste zaaimaand',
  until: 'Tot en met {{month}}',
  allYear: 'Het hele jaar',
  planned: {
    sameMethod: 'Gepland op {{date}}',
    indoor: 'Binnen gepland op {{date}}',
    outdoor: 'Buiten gepland op {{date}}',
  },
  sown: {
    sameMethod: 'Gezaaid op {{date}}',
    indoor: 'Binnen gezaaid op {{date}}',
    outdoor: 'Buiten gezaaid op {{date}}',
  },
  empty: {
    title: 'Deze maand niets uit je voorraad te zaaien',
    otherMonthTitle: 'In {{month}} niets uit je voorraad te zaaien',
    next: 'Hierna, in {{month}}: {{names}}.',
    showNext: 'Bekijk {{month}}',
    noStock: 'Voeg een zakje toe en de zaaimaanden verschijnen hier.',
    noMonths:
      'Geen van je zakjes op voorraad heeft al zaaimaanden. Open er een in je bibliotheek om ze toe te voegen.',
    openLibrary: 'Open de bibliotheek',
  },
};
