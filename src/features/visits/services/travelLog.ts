import { listDocuments } from '@/features/documents/headless';
import type { Sql } from '@/lib/database';

import type { TravelLog } from '../types';
import { listStayRules } from './stayRuleStorage';
import { listVisits } from './visitStorage';

export async function readTravelLog(sql: Sql): Promise<TravelLog> {
  return {
    documents: await listDocuments(sql),
    visits: await listVisits(sql),
    rules: await listStayRules(sql),
  };
}
