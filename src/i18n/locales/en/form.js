export default {
  title: {
    review: 'Review',
    add: 'Add a packet',
    edit: 'Edit packet',
  },
  save: 'Save packet',
  saveAndScanNext: 'Save and scan next',
  saveFailed:
    'The photo could not be saved. Free up some space or take it again.',
  deletedElsewhere:
    'This packet was deleted on another device. Saving adds it again as a new packet.',
  notFound: 'Not found',
  germinatesFrom: 'Germinates from',
  germinatesUpTo: 'Germinates up to',
  dateExample: 'Month, year',
  storageExample: 'e.g. Tin 2',
  unreadableScan: {
    title: 'This photo could not be read',
    message:
      'Your photo is kept. Fill in the name yourself, or try again in even light with the packet flat.',
    retry: 'Scan again',
  },
  photos: {
    title: 'Photos',
    subtitle: 'The front and back of the packet',
    scanTitle: 'Read from your packet',
    scanSubtitle: 'Fill in the highlighted fields if you like',
    rawText: 'Text on the packet',
    add: {
      front: 'Add front',
      back: 'Add back',
    },
    change: {
      front: 'Change front',
      back: 'Change back',
    },
    remove: 'Remove photo',
  },
  frost: {
    title: 'When do you get frost?',
    message:
      'This packet counts from the frost. Enter your garden’s usual dates once, and every such packet gets its months.',
    decline: 'Later, in Settings',
  },
  suggestion: {
    title: 'Suggestion: typical months for this crop',
    accept: 'Use these months',
  },
  duplicate: {
    title: 'Already in your library',
    message: {
      inStock:
        'You have {{title}} in stock. Restocking also adds the details it lacks.',
      usedUp:
        'You have {{title}}, marked as used up. Restocking also adds the details it lacks.',
    },
    open: 'Open it',
    restock: 'Restock it',
    keep: 'Keep both',
  },
  error: {
    nameRequired: 'Enter a name',
    tooLong: 'Use at most {{count}} characters',
    tooLarge: 'At most {{limit}}',
    tooSmall: 'At least {{limit}}',
    temperatureOrder: 'Must not be above the highest temperature',
  },
  unreadable: {
    text: 'Remove the hidden characters from this text',
    number: 'Enter a whole number',
    length: 'Enter a number, like 0.5 or 1/4',
    temperature: 'Enter a number',
    date: 'Write it like 2028, Dec 2028 or 3 Dec 2028',
  },
};
