import type { DevSection } from '../../panel/devSection';

export const previewCameras = {};

export const camerasSection: DevSection = { title: 'cameras', actions: {} };
