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
  recoverSeal: 'Arrivals',
  recoverTitle: 'Your wallet came along',
  recoverMessage:
    'Enter its recovery key to open it on this phone. Your old phone shows the key in Settings, under Back up.',
  openWallet: 'Open the wallet',
  wrongKey: 'This key doesn’t open this wallet.',
  noKey: 'I don’t have the key',
  enterKey: 'Enter the recovery key',
  lostKeyTitle: 'The key to your wallet is missing',
  lostKeyMessage:
    'Your wallet is still on this phone, but the key that opens it isn’t. Nothing has been deleted. If you still have your old phone, make a backup there.',
  restore: 'Restore a backup',
  startAgain: 'Start a new wallet',
  setAsideTitle: 'Set this wallet aside?',
  setAsideMessage:
    'It can’t be opened without its key. Stampfold will stop using it and begin a new one.',
  setAsideRecoverableMessage:
    'Stampfold will begin a new wallet, and can’t go back to this one if you find its recovery key later.',
  setAside: 'Set it aside',
};
