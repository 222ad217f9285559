export default {
  title: {
    review: 'Controleren',
    add: 'Zakje toevoegen',
    edit: 'Zakje bewerken',
  },
  save: 'Opslaan',
  saveAndScanNext: 'Opslaan en verder scannen',
  saveFailed:
    'De foto kon niet worden opgeslagen. Maak ruimte vrij of maak hem opnieuw.',
  deletedElsewhere:
    'Dit zakje is op een ander apparaat verwijderd. Opslaan voegt het toe als nieuw zakje.',
  notFound: 'Niet gevonden',
  germinatesFrom: 'Kiemt vanaf',
  germinatesUpTo: 'Kiemt tot',
  dateExample: 'Maand, jaar',
  storageExample: 'bijv. Blik 2',
  unreadableScan: {
    title: 'Deze foto was niet te lezen',
    message:
      'Je foto blijft bewaard. Vul zelf de naam in, of probeer het opnieuw met gelijkmatig licht en het zakje plat.',
    retry: 'Opnieuw scannen',
  },
  photos: {
    title: 'Foto’s',
    subtitle: 'De voor- en achterkant van het zakje',
    scanTitle: 'Gelezen van je zakje',
    scanSubtitle: 'Vul de gemarkeerde velden aan als je wilt',
    rawText: 'Tekst op het zakje',
    add: {
      front: 'Voorkant toevoegen',
      back: 'Achterkant toevoegen',
    },
    change: {
      front: 'Voorkant wijzigen',
      back: 'Achterkant wijzigen',
    },
    remove: 'Foto verwijderen',
  },
  frost: {
    title: 'Wanneer vriest het bij jou?',
    message:
      'Dit zakje rekent vanaf de vorst. Vul één keer de gebruikelijke data voor je tuin in, dan krijgt elk zo’n zakje zijn maanden.',
    decline: 'Later, bij Instellingen',
  },
  suggestion: {
    title: 'Suggestie: gebruikelijke maanden voor dit gewas',
    accept: 'Deze maanden gebruiken',
  },
  duplicate: {
    title: 'Staat al in je bibliotheek',
    message: {
      inStock:
        'Je hebt {{title}} op voorraad. Aanvullen voegt ook de ontbrekende gegevens toe.',
      usedUp:
        'Je hebt {{title}}, gemarkeerd als op. Aanvullen voegt ook de ontbrekende gegevens toe.',
    },
    open: 'Openen',
    restock: 'Aanvullen',
    keep: 'Allebei houden',
  },
  error: {
    nameRequired: 'Vul een naam in',
    tooLong: 'Gebruik hoogstens {{count}} tekens',
    tooLarge: 'Hoogstens {{limit}}',
    tooSmall: 'Minstens {{limit}}',
    temperatureOrder: 'Mag niet hoger zijn dan de hoogste temperatuur',
  },
  unreadable: {
    text: 'Haal de verborgen tekens uit deze tekst',
    number: 'Vul een heel getal in',
    length: 'Vul een getal in, zoals 0,5 of 1/4',
    temperature: 'Vul een getal in',
    date: 'Schrijf het als 2028, dec 2028 of 3 dec 2028',
  },
};
