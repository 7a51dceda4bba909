import type { VoiceAndWatch, DocumentSummary, SummaryChoice } from '@/lib/services/voiceAndWatch';

export class FakeVoiceAndWatch implements VoiceAndWatch {
  needsSummary = true;
  /** Null until one is published. */
  summary: DocumentSummary[] | null = null;

  private choice: SummaryChoice | null = null;
  private listener: ((id: string) => void) | null = null;
  private unheardId: string | null = null;

  chooseQuickAction(id: string) {
    if (this.listener) this.listener(id);
    else this.unheardId = id;
  }

  async publish(summary: DocumentSummary[]) {
    this.summary = summary;
  }

  async readChoice() {
    return this.choice;
  }

  async saveChoice(choice: SummaryChoice) {
    this.choice = choice;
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
