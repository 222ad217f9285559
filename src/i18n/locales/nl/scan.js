export default {
  sideLabel: 'Kant van het zakje',
  side: {
    front: 'Voor',
    back: 'Achter',
  },
  photo: {
    front: 'Foto van de voorkant',
    back: 'Foto van de achterkant',
  },
  viewPhoto: {
    front: 'Voorkant bekijken',
    back: 'Achterkant bekijken',
  },
  hint: {
    front: 'Houd de voorkant van het zakje in het kader',
    back: 'Nu de achterkant, met de zaai-instructies',
  },
  chooseBackHint:
    'Voeg een foto van de achterkant toe voor de zaai-instructies',
  checkPhoto: 'Is de tekst scherp en zonder schittering?',
  reading: 'Je zakje wordt gelezen…',
  captureFailed: 'Die foto is niet gelukt. Probeer het opnieuw.',
  saved: 'Opgeslagen: {{title}}',
  torch: 'Zaklamp',
  takePhoto: 'Foto maken',
  choosePhoto: 'Foto kiezen',
  addManually: 'Handmatig toevoegen',
  retake: 'Opnieuw',
  read: 'Zakje lezen',
  skipBack: 'Klaar',
  noCameraTitle: {
    denied: 'Sowshelf mag de camera niet gebruiken',
    unavailable: 'De camera is niet gestart',
  },
  noCameraMessage: {
    denied:
      'Geef in de instellingen van je telefoon toegang tot de camera om zakjes te fotograferen. Ze worden op je telefoon gelezen.',
    unavailable:
      'Misschien gebruikt een andere app hem. Je kunt ook een foto kiezen die je al hebt.',
  },
  zoomIn: 'Inzoomen',
  zoomOut: 'Uitzoomen',
  loadingPhoto: 'Foto wordt geladen',
  photoUnavailable:
    'Deze foto staat nog niet op deze telefoon. Hij verschijnt zodra je online bent en je andere apparaat hem heeft geüpload.',
};
