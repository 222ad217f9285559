export default {
  edit: 'Bewerken',
  more: 'Meer acties',
  addToPlan: 'Inplannen',
  markUsedUp: 'Zakje is op',
  sowNow: 'Nu zaaien',
  viewPhotos: 'Foto’s bekijken',
  addPhotos: 'Foto’s toevoegen',
  uploadFailed:
    'Een foto kon niet worden geüpload en staat alleen op deze telefoon.',
  addMonths: 'Zaaimaanden toevoegen',
  setFrostDates: 'Vorstdatums instellen',
  frostWindow: '{{method}}: {{timing}}',
  germination: 'Kieming',
  toSprout: 'Kiemduur',
  dayCount_one: '{{count}} dag',
  dayCount_other: '{{count}} dagen',
  aboutPacket: 'Over dit zakje',
  addedOn: 'Toegevoegd',
  plans: 'Gepland',
  noPlans:
    'Nog niets gepland. Plan het in en krijg op de dag zelf een herinnering.',
  pastSowings: 'Eerdere zaaimomenten',
  showAll: 'Toon alle {{total}}',
  notes: {
    placeholder: 'Hoe groeide het? Wat zou je anders doen?',
    autosave: 'Wordt opgeslagen terwijl je typt',
    length: '{{length}} van {{maxLength}} tekens',
    done: 'Klaar',
  },
  delete: {
    action: 'Zakje verwijderen',
    title: '{{title}} verwijderen?',
    message:
      'Het zakje, de foto’s en de notities worden verwijderd. Dit kan niet ongedaan worden gemaakt.',
    messageWithPlans_one:
      '{{count}} zaaimoment wordt samen met het zakje, de foto’s en de notities verwijderd. Dit kan niet ongedaan worden gemaakt.',
    messageWithPlans_other:
      '{{count}} zaaimomenten worden samen met het zakje, de foto’s en de notities verwijderd. Dit kan niet ongedaan worden gemaakt.',
    done: '{{title}} verwijderd',
  },
  missing: {
    title: 'Dit zakje is verwijderd',
    message:
      '{{title}} is op een ander apparaat verwijderd. Je kunt het opnieuw toevoegen met de gegevens en je notities, maar zonder foto’s en zaaimomenten.',
    restore: 'Opnieuw toevoegen',
    leave: 'Ga terug',
  },
  restock: {
    action: 'Aanvullen',
    isFreshSeed: 'Dit is vers zaad',
    replacesDates:
      'De houdbaarheid, het verpakkingsjaar en de kiemproef van het oude zaad worden gewist. Notities en zaaimomenten blijven.',
    keepsDates: 'Het zakje komt weer op voorraad, met de datums die het had.',
    bestBefore: 'Nieuwe houdbaarheidsdatum',
    optional: 'Laat leeg als er geen datum op het zakje staat',
    save: 'Op voorraad zetten',
    done: '{{title}} aangevuld',
  },
  viability: {
    reason: {
      bestBefore: 'De houdbaarheidsdatum, {{date}}, is verstreken.',
      seedLife_one:
        'Het is verpakt in {{packedYear}} en dit zaad blijft meestal {{count}} jaar goed.',
      seedLife_other:
        'Het is verpakt in {{packedYear}} en dit zaad blijft meestal {{count}} jaar goed.',
    },
    test: 'Kiemproef',
    record: 'Kiemproef vastleggen',
    instructions:
      'Oud zaad komt vaak nog op. Houd tien zaden een week of twee warm op vochtig keukenpapier en tel de kiemen.',
    field: {
      testedCount: 'Zaden getest',
      sproutedCount: 'Zaden gekiemd',
    },
    error: {
      testedCount: 'Vul een heel getal in, 1 of meer',
      sproutedCount:
        'Vul een heel getal in, hoogstens het aantal geteste zaden',
    },
    rate: '{{percent}}% gekiemd',
    rateOnDate: '{{percent}}% op {{date}}',
    lastTest: 'Laatste proef: {{result}}',
    advice: {
      good: 'Goed zaad. Zaai zoals altijd.',
      fair: 'Nog bruikbaar. Zaai dichter dan anders.',
      poor: 'Er komt weinig op. Vers zaad is een veiligere keuze.',
    },
    save: 'Proef opslaan',
    saved: 'Kiemproef opgeslagen',
  },
};
