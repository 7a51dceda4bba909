export const strings = {
  scanTitle: 'Scan',
  importPhoto: 'Import photo',
  manualEntry: 'Enter manually',
  tryAgain: 'Try again',
  close: 'Close',
  shutter: 'Take photo',
  torch: 'Flashlight',

  hints: {
    searching: 'Fit the page in the frame',
    moveCloser: 'Move closer',
    holdStill: 'Hold still',
    glare: 'Tilt away from the glare',
    reading: 'Reading…',
  },
  advice: {
    start: 'Use the side with the lines of <<<',
    slow: 'Not reading? Take the photo yourself',
    offer: 'Some details will need a check',
  },
  useReading: 'Use this reading',

  openSettings: 'Open Settings',
  cameraSeal: { top: 'Camera', bottom: 'No entry' },
  cameraTrouble: {
    denied: {
      title: 'Camera access is off',
      message: 'Allow it in Settings to scan your documents, or use a photo that you already have.',
    },
    noCamera: {
      title: 'No camera found',
      message: 'You can still use a photo that you already have.',
    },
    failed: {
      title: 'The camera stopped',
      message: 'Another app may be using it. Try again, or use a photo that you already have.',
    },
  },

  choosingPhoto: 'Choose a photo',
  choosingAdvice: 'One that shows the whole page, with its lines of <<<',
  readingPhoto: 'Reading the photo…',
  staysHere: 'It stays on this phone.',
  yourPhoto: 'Your photo',
  nothingFoundTitle: 'No lines of <<< found',
  nothingFoundMessage:
    'They’re at the foot of a passport’s photo page, or on the back of a card. Show them whole, sharp and free of glare.',
  useSmartFill: 'Try Smart fill on this photo',
  photoSeal: { top: 'Photo', bottom: 'Not read' },
  photoFailedTitle: 'That photo couldn’t be read',
  chooseAnother: 'Choose another photo',
  noPhotoNotice: 'The details were read, but the photo couldn’t be kept. You can add one below.',
};
