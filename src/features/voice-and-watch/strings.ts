export const strings = {
  switchTitle: 'Voice and watch',
  switchNote: 'Expiry dates for Siri and Apple Watch, outside the app lock.',

  answerTitle: 'Expiry date',
  choiceTitle: 'Which document?',
  open: 'Open document',
  more: (count: number): string => `And ${count} more in your wallet.`,

  left: (span: string): string => `${span} left`,
  ago: (span: string): string => `${span} ago`,
  lastDay: 'Last day',
  noExpiry: 'No expiry',
  noExpiryNote: 'No expiry date is set',
  expiresOn: (date: string): string => `Expires on ${date}`,
  expiredOn: (date: string): string => `Expired on ${date}`,

  noMatchTitle: 'No matching document',
  noMatch: (words: string): string => `Nothing in your wallet matches “${words}”.`,
  nothingDueTitle: 'Nothing is due to expire',
  nothingDue: 'No such document has an expiry date ahead.',
  emptyTitle: 'No documents yet',
  empty: 'Add one, and you can ask when it expires.',
};
