import { ATTACHMENT_MEGABYTES } from '@/features/subscription/headless';

export const strings = {
  add: { file: 'Add a file', photo: 'Add a photo' },
  photoName: (position: number): string => `Photo ${position}.jpg`,
  open: (name: string): string => `Open ${name}`,
  remove: 'Remove',
  removeNamed: (name: string): string => `Remove ${name}`,
  removeTitle: (ownerName: string): string => `Remove this file from ${ownerName}?`,
  removeMessage: (name: string): string => `Stampfold’s copy of “${name}” will be deleted.`,
  tooLarge: `This file is too large. A file can be up to ${ATTACHMENT_MEGABYTES.free} MB, or ${ATTACHMENT_MEGABYTES.pro} MB with Pro.`,
  emptyFile: 'This file is empty. If it’s in the cloud, download it first.',
  unreadable: 'This file is missing or damaged, so it can’t be opened.',

  sendCopy: 'Send a copy',
  sendCopyNote: 'A photo or file, by mail or message',
  copyIsKept: 'Whoever gets the copy can keep it.',

  opening: 'Opening',
  page: (position: number): string => `Page ${position}`,
  pageOf: (position: number, count: number): string => `Page ${position} of ${count}`,
  previousPage: 'Previous page',
  nextPage: 'Next page',
  goToPage: 'Go to a page',
  pageNotDrawn: 'This page is damaged, so it can’t be shown.',
  seal: { top: 'File', bottom: 'Not opened' },
  notOpened: 'This file wasn’t opened',
  problems: {
    locked: {
      title: 'This PDF has a password',
      message:
        'Stampfold can keep it, but can’t read or show its pages. “Send a copy” hands it to an app that can.',
    },
    damaged: {
      title: 'This file can’t be read as a PDF',
      message:
        'It may be damaged, or only partly downloaded. Get it again from its sender if you can.',
    },
  },
};
