export const strings = {
  title: 'Import PDF',
  seal: { top: 'PDF', bottom: 'On this phone' },
  choosing: { title: 'Choose a PDF', message: 'An e-visa, an ESTA or an insurance certificate.' },
  reading: { title: 'Reading the PDF', message: 'It’s read on this phone, and sent nowhere.' },
  keep: 'Keep it and type the details',
  chooseAnother: 'Choose another file',
  firstPagesOnly: (read: number, count: number): string =>
    `The first ${read} of its ${count} pages were read. The whole file is kept.`,
};
