import 'react-native-gesture-handler/jestSetup';
import './loadDecoder';

import { cleanup } from '@testing-library/react-native';

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out under Jest, and a list with no height shows no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('react-native/Libraries/Utilities/useWindowDimensions', () => ({
  __esModule: true,
  default: jest.fn(() => ({ width: 390, height: 844, scale: 3, fontScale: 1 })),
}));

// A store lives as long as its module, so each is put back as it began after a test.
const mockStores = [];
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function create(initializer) {
    const store = zustand.create(initializer);
    mockStores.push(store);
    return store;
  }
  return { ...zustand, create };
});

afterEach(() => {
  cleanup();
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
  jest.useRealTimers();
});
