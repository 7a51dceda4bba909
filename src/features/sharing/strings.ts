export const strings = {
  row: 'Share',
  rowNote: 'An emergency link and QR code',
  liveLinks: (count: number): string => `${count} live`,
  title: 'Emergency link',
  intro: 'Anyone with the link sees the details you pick, with no app. Photos are never shared.',
  fields: 'Details to share',
  pickOne: 'Pick at least one detail',
  duration: 'The link works for',
  durations: { 24: '24 hours', 72: '72 hours', 168: '7 days' },
  preview: 'What they will see',
  create: 'Create link',
  tryAgain: 'Try again',

  links: 'Your links',
  timeLeft: (span: string): string => `${span} left`,
  linkTitle: 'Your link',
  link: 'Link',
  qrCode: 'QR code of the link',
  endsOn: (moment: string): string => `Works until ${moment}`,
  shares: 'It shares',
  sharesNote: 'As they were when you made the link.',
  copy: 'Copy link',
  send: 'Send link',
  revoke: 'Revoke',
  revoked: 'Link revoked',
  states: {
    ended: { title: 'Revoked', subtitle: 'It no longer opens.' },
    timeUp: { title: 'Should have ended', subtitle: 'Revoke it to be sure.' },
    revokePending: {
      title: 'Revoke pending',
      subtitle: 'It may still work. Stampfold will keep trying to revoke it.',
    },
  },
  pendingRevokes: (count: number): string =>
    count === 1
      ? 'An emergency link may still work. Stay online with Stampfold open, and it will keep trying to revoke it.'
      : `${count} emergency links may still work. Stay online with Stampfold open, and it will keep trying to revoke them.`,
  editWarning: (count: number): string =>
    count === 1
      ? 'The live emergency link keeps the old details. To share new ones, revoke it and make another.'
      : `The ${count} live emergency links keep the old details. To share new ones, revoke them and make another.`,
  deleteWarning: (count: number): string =>
    count === 1
      ? 'Its emergency link is revoked too, but works until this phone reaches the server.'
      : `Its ${count} emergency links are revoked too, but work until this phone reaches the server.`,

  notActive: 'Only a document with an expiry date that hasn’t passed can be shared.',
  noServer: 'Links aren’t available in this version.',
  offline: 'Connect to create a link',
  noAnswer: 'The server didn’t answer, so no link was made.',
  refused: 'The server refused this link, so none was made.',
  busy: 'The server is busy, so no link was made. Wait a minute.',
};
