export default {
  edit: 'Edit',
  more: 'More actions',
  addToPlan: 'Add to plan',
  markUsedUp: 'Mark used up',
  sowNow: 'Sow now',
  viewPhotos: 'View photos',
  addPhotos: 'Add photos',
  uploadFailed: 'A photo could not be uploaded. It is only on this phone.',
  addMonths: 'Add sowing months',
  setFrostDates: 'Set your frost dates',
  frostWindow: '{{method}}: {{timing}}',
  germination: 'Germination',
  toSprout: 'To sprout',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  aboutPacket: 'About this packet',
  addedOn: 'Added',
  plans: 'Plans',
  noPlans:
    'Nothing planned yet. Add it to your plan and get a reminder on the day.',
  pastSowings: 'Past sowings',
  showAll: 'Show all {{total}}',
  notes: {
    placeholder: 'How did it grow? What would you do differently?',
    autosave: 'Saved as you type',
    length: '{{length}} of {{maxLength}} characters',
    done: 'Done',
  },
  delete: {
    action: 'Delete packet',
    title: 'Delete {{title}}?',
    message:
      'The packet, its photos and its notes will be deleted. This cannot be undone.',
    messageWithPlans_one:
      '{{count}} plan will be deleted with the packet, its photos and its notes. This cannot be undone.',
    messageWithPlans_other:
      '{{count}} plans will be deleted with the packet, its photos and its notes. This cannot be undone.',
    done: '{{title}} deleted',
  },
  missing: {
    title: 'This packet was deleted',
    message:
      '{{title}} was deleted on another device. You can add it again with its details and your notes, but without its photos and plans.',
    restore: 'Add it again',
    leave: 'Go back',
  },
  restock: {
    action: 'Restock',
    isFreshSeed: 'This is fresh seed',
    replacesDates:
      'The old seed’s best-before date, year packed and germination test are cleared. Notes and plans stay.',
    keepsDates: 'The packet goes back in stock with the dates it had.',
    bestBefore: 'New best-before date',
    optional: 'Leave it empty if the packet has no date',
    save: 'Put in stock',
    done: '{{title}} restocked',
  },
  viability: {
    reason: {
      bestBefore: 'Its best-before date, {{date}}, has passed.',
      seedLife_one:
        'It was packed in {{packedYear}}, and this seed usually keeps for {{count}} year.',
      seedLife_other:
        'It was packed in {{packedYear}}, and this seed usually keeps for {{count}} years.',
    },
    test: 'Germination test',
    record: 'Record a germination test',
    instructions:
      'Old seed often still grows. Keep ten seeds warm on damp kitchen paper for a week or two, then count the sprouts.',
    field: {
      testedCount: 'Seeds tested',
      sproutedCount: 'Seeds sprouted',
    },
    error: {
      testedCount: 'Enter a whole number, 1 or more',
      sproutedCount: 'Enter a whole number, at most the seeds tested',
    },
    rate: '{{percent}}% sprouted',
    rateOnDate: '{{percent}}% on {{date}}',
    lastTest: 'Last test: {{result}}',
    advice: {
      good: 'Good seed. Sow as usual.',
      fair: 'Still usable. Sow more thickly than usual.',
      poor: 'Few will come up. Fresh seed is a safer choice.',
    },
    save: 'Save test',
    saved: 'Germination test saved',
  },
};
