import { definePhoneSetting } from '@/lib/phoneSettings';
import type { Services } from '@/lib/services';

// A new phone is offered the step again, as permissions and consent do not come along.
export const isFirstStepClosed = definePhoneSetting('firstStepClosed', false);

export function closeFirstStep({ secrets }: Pick<Services, 'secrets'>): Promise<void> {
  return isFirstStepClosed.write(secrets, true);
}
