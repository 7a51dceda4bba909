import { FakeNetwork } from '../../fakeNetwork';
import type { DevSection } from '../../panel/devSection';

export const previewNetwork = new FakeNetwork(location.origin);

addEventListener('offline', () => previewNetwork.goOffline());
addEventListener('online', () => previewNetwork.goOnline());

export const networkSection: DevSection = {
  title: 'Network',
  actions: {
    'Go offline': () => previewNetwork.goOffline(),
    'Go online': () => previewNetwork.goOnline(),
  },
};
