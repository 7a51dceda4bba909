import type { DevSection } from '../../panel/devSection';

export const previewCompanions = {};

export const companionsSection: DevSection = { title: 'companions', actions: {} };
