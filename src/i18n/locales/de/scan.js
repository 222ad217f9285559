export default {
  sideLabel: 'Seite des Tütchens',
  side: {
    front: 'Vorne',
    back: 'Hinten',
  },
  photo: {
    front: 'Foto der Vorderseite',
    back: 'Foto der Rückseite',
  },
  viewPhoto: {
    front: 'Vorderseite ansehen',
    back: 'Rückseite ansehen',
  },
  hint: {
    front: 'Halte die Vorderseite des Tütchens in den Rahmen',
    back: 'Jetzt die Rückseite mit den Aussaathinweisen',
  },
  chooseBackHint: 'Füge für die Aussaathinweise ein Foto der Rückseite hinzu',
  checkPhoto: 'Ist der Text scharf und ohne Spiegelung?',
  reading: 'Dein Tütchen wird gelesen…',
  captureFailed: 'Das Foto hat nicht geklappt. Bitte versuche es erneut.',
  saved: 'Gespeichert: {{title}}',
  torch: 'Licht',
  takePhoto: 'Foto aufnehmen',
  choosePhoto: 'Foto wählen',
  addManually: 'Von Hand eintragen',
  retake: 'Neues Foto',
  read: 'Tütchen lesen',
  skipBack: 'Fertig',
  noCameraTitle: {
    denied: 'Sowshelf darf die Kamera nicht nutzen',
    unavailable: 'Die Kamera ist nicht gestartet',
  },
  noCameraMessage: {
    denied:
      'Erlaube die Kamera in den Einstellungen deines Handys, um Tütchen zu fotografieren. Gelesen werden sie auf deinem Handy.',
    unavailable:
      'Vielleicht nutzt sie gerade eine andere App. Du kannst auch ein vorhandenes Foto wählen.',
  },
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  loadingPhoto: 'Foto wird geladen',
  photoUnavailable:
    'Dieses Foto ist noch nicht auf diesem Handy. Es erscheint, sobald du online bist und dein anderes Gerät es hochgeladen hat.',
};
