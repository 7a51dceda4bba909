export const strings = {
  people: 'People',
  peopleNote: 'Days abroad and the EES date are kept for each person.',
  born: (date: string): string => `Born ${date}`,
  gone: 'This person no longer has a document in your wallet.',

  moveNote: 'Their documents, visits and plans move with them.',
  profile: 'Profile',
  ownProfile: 'A profile of their own',
  samePersonAs: 'Same person as',
  samePersonNote: 'For someone who is listed twice, as after a change of name.',
  mergeTitle: (one: string, other: string): string => `Are ${one} and ${other} the same person?`,
  mergeMessage: 'Their documents will have one holder, and their days abroad will count together.',
  stricterLimit: 'They have different stay limits for the same place, and the stricter is kept.',
  mergeConfirm: 'Same person',

  offerTitle: 'A profile for each person',
  offerMessage: 'With Pro, everyone in your wallet can have their own.',
  offerAccept: 'Set up profiles',
  notNow: 'Not now',
  tickPeople: 'Each person ticked moves to a profile of their own, with all that is theirs.',
  createProfiles: 'Create profiles',
};
