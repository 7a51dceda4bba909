export const strings = {
  tabs: { wallet: 'Wallet', plans: 'Plans', visits: 'Visits', settings: 'Settings' },
  tryAgain: 'Try again',
  notFoundTitle: 'Nothing at this address',
  notFoundMessage: 'The link may be mistyped or out of date.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is safe.',
  openFailedTitle: 'Your wallet didn’t open',
  newerTitle: 'Update Stampfold',
  newerMessage:
    'A newer version of Stampfold saved this wallet. Nothing was changed: update the app to open it.',
  lostKeyTitle: 'The key to your wallet is missing',
  lostKeyMessage:
    'Your wallet is still on this phone, but the key that opens it isn’t. This can happen after moving to a new phone. Nothing has been deleted.',
  restore: 'Restore a backup',
  startAgain: 'Start a new wallet',
  setAsideTitle: 'Set this wallet aside?',
  setAsideMessage:
    'It can’t be opened without its key. Stampfold will stop using it and begin a new one.',
  setAside: 'Set it aside',
};
