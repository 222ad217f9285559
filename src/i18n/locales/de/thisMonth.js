export default {
  subtitle_one: '{{count}} Tütchen zu säen',
  subtitle_other: '{{count}} Tütchen zu säen',
  emptySubtitle: 'Säen aus deinem Vorrat',
  returnToCurrent: 'Zurück zu diesem Monat',
  planIt: 'Planen',
  planLabel: 'Planen: {{title}}, {{method}}',
  lastMonth: 'Letzter Monat',
  until: 'Bis {{month}}',
  allYear: 'Ganzjährig',
  planned: {
    sameMethod: 'Geplant für {{date}}',
    indoor: 'Drinnen geplant für {{date}}',
    outdoor: 'Draußen geplant für {{date}}',
  },
  sown: {
    sameMethod: 'Gesät am {{date}}',
    indoor: 'Drinnen gesät am {{date}}',
    outdoor: 'Draußen gesät am {{date}}',
  },
  empty: {
    title: 'Diesen Monat ist nichts aus deinem Vorrat zu säen',
    otherMonthTitle: 'Im {{month}} ist nichts aus deinem Vorrat zu säen',
    next: 'Als Nächstes im {{month}}: {{names}}.',
    showNext: '{{month}} ansehen',
    noStock: 'Füge ein Tütchen hinzu, und seine Aussaatmonate erscheinen hier.',
    noMonths:
      'Noch keines deiner vorrätigen Tütchen hat Aussaatmonate. Öffne eines in deiner Sammlung und trage sie ein.',
    openLibrary: 'Sammlung öffnen',
  },
};
