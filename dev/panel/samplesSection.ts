import { closeFirstStep } from '@/features/protection/services/firstStep';

import { switchTier } from './billingSection';
import type { DevSection } from './devSection';
import { addSampleFamily } from '../samples/family';
import { addSamplePlans } from '../samples/plans';
import { addSampleVisits } from '../samples/visits';

export const samplesSection: DevSection = {
  title: 'Sample data',
  actions: {
    async 'Add the sample family'(services) {
      await switchTier(services, true);
      const documents = await addSampleFamily(services);
      await addSampleVisits(services, documents);
      await addSamplePlans(services, documents);
      await closeFirstStep(services);
    },
  },
};
