import type { Companions, DocumentSummary, SummaryChoice } from '@/lib/services/companions';

export class FakeCompanions implements Companions {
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

export function createCompanionFakes() {
  return { companions: new FakeCompanions() };
}
