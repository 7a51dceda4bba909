import type { DevSection } from '../../panel/devSection';

export const previewBiometrics = {};
export const previewScreenPrivacy = {};

export const lockSection: DevSection = { title: 'lock', actions: {} };
