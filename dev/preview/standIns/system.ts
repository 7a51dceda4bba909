import type { System } from '@/lib/services/system';
import { showToast } from '@/shared/components';

import { writtenFiles } from './tempFiles';

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

/** What a phone would hand to its share sheet, the browser downloads. */
export const previewSystem: System = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => download(new File([text], 'shared.txt')),
  async shareFile(uri) {
    download(writtenFiles.get(uri) ?? new File([await (await fetch(uri)).blob()], 'shared'));
  },
  openUrl: async (url) => void window.open(url),
  openSettings: async () => showToast('A phone would open its settings here'),
  hapticTap: () => undefined,
};
