export const strings = {
  title: 'Settings',
  sections: {
    wallet: 'Wallet',
    privacy: 'Privacy and security',
    data: 'Your data',
    advanced: 'Advanced',
    app: 'Stampfold',
  },
  version: (version: string): string => `Version ${version}`,
  support: 'Help and support',
  privacyPolicy: 'Privacy policy',

  newPhone: {
    seal: 'Admitted',
    title: 'Your wallet is open',
    message: 'Everything in it came along. The lock and your permissions stayed on the old phone.',
    setUpAgain: 'Set up again',
    done: 'Done',
  },

  privacyRow: 'What stays on this phone',
  privacyTitle: 'Privacy',
  privacyIntro: 'Stampfold has no account and no adverts.',
  staysLabel: 'Stays here',
  stays: {
    records: {
      title: 'Documents, photos, plans and visits',
      subtitle: 'Encrypted, under a key that this phone’s secure storage holds.',
    },
    reading: {
      title: 'Scanning, chip reading and search',
      subtitle: 'They run on the phone, and work in airplane mode.',
    },
    reminders: {
      title: 'Reminders',
      subtitle: 'They name a person, a document or a stay, a country and a date. Never a number.',
    },
  },
  leavesLabel: 'Leaves only when you choose',
  leaves: {
    links: {
      title: 'Emergency links',
      subtitle: 'The details you pick, never photos, until the link ends or you revoke it.',
    },
    smartFill: {
      title: 'Private cloud smart fill',
      subtitle: 'Off until you turn it on. The photos are read and not kept.',
    },
    calendar: {
      title: 'Calendar events',
      subtitle:
        'Off until you turn them on. Your calendar’s provider gets the words of each reminder.',
    },
    voiceAndWatch: {
      title: 'Voice and watch',
      subtitle:
        'Off until you turn it on. Siri and your watch get the same few details as a reminder.',
    },
    exports: {
      title: 'Backups and exports',
      subtitle:
        'They go where you send them. A backup is encrypted. Other files, images and text are not.',
    },
  },
  leavesNote:
    'Links and cloud smart fill carry a random code for this phone. Your phone’s own backup or transfer may take the wallet along, still encrypted.',
  lockNote: 'The app lock guards the screen. Your phone’s passcode guards the key.',
};
