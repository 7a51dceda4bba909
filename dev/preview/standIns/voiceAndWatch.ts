import type { VoiceAndWatch, DocumentSummary } from '@/lib/services/voiceAndWatch';

import type { DevSection } from '../../panel/devSection';

let published: DocumentSummary[] = [];
let quickActionListener: ((id: string) => void) | null = null;

export const previewVoiceAndWatch: VoiceAndWatch = {
  needsSummary: true,
  async publish(summary) {
    published = summary;
  },
  onQuickAction(listener) {
    quickActionListener = listener;
    return () => {
      quickActionListener = null;
    };
  },
};

function describeSummary(): string {
  const lines = published.map(({ person, type, country, expiryDate }) =>
    [person, type, country, expiryDate ?? 'no expiry'].join(' · '),
  );
  return lines.join('\n') || 'The summary is empty.';
}

export const voiceAndWatchSection: DevSection = {
  title: 'Voice and watch',
  actions: {
    'Show the summary': describeSummary,
    'Quick action: scan': () => quickActionListener?.('scan'),
    'Quick action: next to expire': () => quickActionListener?.('next'),
  },
};
