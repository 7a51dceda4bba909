export const strings = {
  title: 'Import PDF',
  seal: { top: 'PDF', bottom: 'On this phone' },
  choosing: { title: 'Choose a PDF', message: 'An e-visa, an ESTA or an insurance certificate.' },
  reading: { title: 'Reading the PDF', message: 'It’s read on this phone, and sent nowhere.' },
  keep: 'Keep it and type the details',
  chooseAnother: 'Choose another file',
  startOnly: (count: number): string =>
    `This PDF has ${count} pages, and only its start was read. The whole file is kept.`,
};
