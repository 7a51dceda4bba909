import type { VoiceAndWatch, DocumentSummary } from '@/lib/services/voiceAndWatch';

export class FakeVoiceAndWatch implements VoiceAndWatch {
  needsSummary = true;
  /** Null until one is published. */
  summary: DocumentSummary[] | null = null;

  private listener: ((id: string) => void) | null = null;
  private unheardId: string | null = null;

  chooseQuickAction(id: string) {
    if (this.listener) this.listener(id);
    else this.unheardId = id;
  }

  async publish(summary: DocumentSummary[]) {
    this.summary = summary;
  }

  onQuickAction(listener: (id: string) => void) {
    this.listener = listener;
    if (this.unheardId) listener(this.unheardId);
    this.unheardId = null;
    return () => {
      this.listener = null;
    };
  }
}

export function createVoiceAndWatchFakes() {
  return { voiceAndWatch: new FakeVoiceAndWatch() };
}
