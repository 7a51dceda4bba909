import { countOf } from '@/shared/text';

export const strings = {
  firstProfileName: 'Me',
  title: 'Profiles',
  intro: 'A profile keeps one person’s documents, plans and visits together.',
  profile: 'Profile',
  all: 'All',
  add: 'Add a profile',
  edit: 'Edit profile',
  name: 'Name',
  relation: 'Who is this?',
  relations: { self: 'Myself', partner: 'Partner', child: 'Child', other: 'Other' },
  save: 'Save',
  readOnly: 'Read-only',
  readOnlyNote: 'This profile is read-only without Pro.',
  defaultProfile: 'Default profile',
  defaultNote: 'Stampfold opens on this profile, and new documents go to it.',
  everyone: 'All profiles',
  documents: (count: number): string => (count === 0 ? 'No documents' : countOf(count, 'document')),
  delete: 'Delete profile',
  deleteTitle: (name: string): string => `Delete ${name}?`,
  deleteMessage: 'This profile has no documents or plans.',
  plansMove: (count: number, heir: string): string =>
    `Its ${countOf(count, 'plan')} will move to ${heir}.`,
  nameTaken: (name: string): string => `There is already a profile named ${name}`,
  hasDocuments: 'To delete this profile, first move or delete its documents.',
  isLast: 'Your only profile can’t be deleted.',
};
