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
  useSmartFill: 'None on this card? Use Smart fill',
  photoSeal: { top: 'Photo', bottom: 'Not read' },
  photoFailedTitle: 'That photo couldn’t be read',
  chooseAnother: 'Choose another photo',
  noPhotoNotice: 'The details were read, but the photo couldn’t be kept. You can add one below.',

  smartFill: {
    title: 'Smart fill',
    takeFront: 'Photograph the front',
    fill: 'Fill in the details',
    skip: 'Skip the back',
    front: {
      label: 'Front',
      hint: 'Front of the card',
      advice: 'Lay it flat, clear of glare',
      add: 'Add the front',
      pick: 'Choose the front from photos',
      photo: 'Photo of the front',
      remove: 'Remove the front',
    },
    back: {
      label: 'Back (optional)',
      hint: 'Now turn it over',
      advice: 'The back often holds the surest details',
      add: 'Add the back',
      pick: 'Choose the back from photos',
      photo: 'Photo of the back',
      remove: 'Remove the back',
    },
    barcodeRead: { hint: 'Barcode read', advice: 'Now take the photo' },
    nothingRead: 'No details could be read. The photos are kept, so you can type them in.',
    barcodeMissed:
      'These details come from the print, so check them. The barcode on the back is surer, and the camera reads it best.',
    fellBack: 'The private cloud wasn’t available, so this card was read on your phone.',
  },

  smartFillMode: {
    device: {
      name: 'This phone only',
      option: { title: 'This phone only', subtitle: 'No photo is sent. It works offline too.' },
      notice: 'Photos stay on this phone.',
    },
    cloud: {
      name: 'Private cloud',
      option: {
        title: 'Allow private cloud',
        subtitle:
          'Sends the card’s photos to Stampfold’s server, which reads them and keeps nothing. Scan MRZ and Import photo never send a photo.',
      },
      notice: 'The photos are sent to Stampfold’s server, which reads them and keeps nothing.',
    },
    noServer: 'This version of Stampfold has no private cloud.',
  },
};
