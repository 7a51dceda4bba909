import { router } from 'expo-router';

import type { IsoDate } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';
import { showError } from '@/shared/components';

import { listPlans } from '../services/planStorage';
import { findOpenRenewal } from '../utils/drafts';

/**
 * Opens a document's open renewal plan, or the editor on a new one. `neededBy` is the latest target
 * date that will do: a new plan keeps to it, and an open one offers to.
 */
export function usePlanRenewal(): (documentId: string, neededBy?: IsoDate) => void {
  const { database } = useServices();
  return (documentId, neededBy) => {
    listPlans(database).then((plans) => {
      const open = findOpenRenewal(plans, documentId);
      if (open) router.navigate({ pathname: '/plan/[id]', params: { id: open.id, neededBy } });
      else router.navigate({ pathname: '/plan/new', params: { documentId, neededBy } });
    }, showError);
  };
}
