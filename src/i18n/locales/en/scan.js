export default {
  sideLabel: 'Side of the packet',
  side: {
    front: 'Front',
    back: 'Back',
  },
  photo: {
    front: 'Photo of the front',
    back: 'Photo of the back',
  },
  viewPhoto: {
    front: 'View the front',
    back: 'View the back',
  },
  hint: {
    front: 'Fit the front of the packet in the frame',
    back: 'Now the back, with the sowing instructions',
  },
  chooseBackHint: 'Add a photo of the back for the sowing instructions',
  checkPhoto: 'Is the text sharp and free of glare?',
  reading: 'Reading your packet…',
  captureFailed: 'That photo did not work. Please try again.',
  saved: 'Saved: {{title}}',
  torch: 'Torch',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose Photo',
  addManually: 'Add manually',
  retake: 'Retake',
  read: 'Read packet',
  skipBack: 'Skip',
  noCameraTitle: {
    denied: 'Sowshelf cannot use the camera',
    unavailable: 'The camera did not start',
  },
  noCameraMessage: {
    denied:
      'Allow the camera in your phone’s settings to photograph packets. They are read on your phone.',
    unavailable:
      'Another app may be using it. You can also choose a photo you already have.',
  },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  loadingPhoto: 'Loading the photo',
  photoUnavailable:
    'This photo is not on this phone yet. It appears once you are online and your other device has uploaded it.',
};
