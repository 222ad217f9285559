export default {
  sideLabel: 'Face du sachet',
  side: {
    front: 'Recto',
    back: 'Verso',
  },
  photo: {
    front: 'Photo du recto',
    back: 'Photo du verso',
  },
  viewPhoto: {
    front: 'Voir le recto',
    back: 'Voir le verso',
  },
  hint: {
    front: 'Placez le recto du sachet dans le cadre',
    back: 'Puis le verso, avec les conseils de semis',
  },
  chooseBackHint: 'Ajoutez une photo du verso pour les conseils de semis',
  checkPhoto: 'Le texte est-il net et sans reflet ?',
  reading: 'Lecture de votre sachet…',
  captureFailed: 'La photo n’a pas abouti. Veuillez réessayer.',
  saved: 'Enregistré : {{title}}',
  torch: 'Lampe',
  takePhoto: 'Prendre une photo',
  choosePhoto: 'Choisir une photo',
  addManually: 'Saisir à la main',
  retake: 'Reprendre',
  read: 'Lire le sachet',
  skipBack: 'Passer',
  noCameraTitle: {
    denied: 'Sowshelf n’a pas accès à l’appareil photo',
    unavailable: 'L’appareil photo n’a pas démarré',
  },
  noCameraMessage: {
    denied:
      'Autorisez l’appareil photo dans les réglages du téléphone pour photographier vos sachets. Ils sont lus sur votre téléphone.',
    unavailable:
      'Une autre application l’utilise peut-être. Vous pouvez aussi choisir une photo existante.',
  },
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  loadingPhoto: 'Chargement de la photo',
  photoUnavailable:
    'Cette photo n’est pas encore sur ce téléphone. Elle apparaîtra une fois en ligne, quand votre autre appareil l’aura envoyée.',
};
