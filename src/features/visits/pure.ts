export { setEesDate } from './services/eesStorage';
export { listStayRules, saveStayRule, stayRuleTable } from './services/stayRuleStorage';
export { readTravelLog } from './services/travelLog';
export { addVisaFreeStay } from './services/visaFreeStorage';
export { addVisit, addVisits, listVisits, visitTable } from './services/visitStorage';
export type * from './types';
export { eesSummary } from './utils/ees';
export { type StayAllowance, stayAllowance } from './utils/stayAllowance';
export { longestStay, SCHENGEN_LIMIT, stayUsage } from './utils/stayUsage';
export { isVisaFree, visaFreeInput } from './utils/visaFree';
export {
  effectiveRule,
  entriesAllowed,
  entriesUsed,
  isSamePerson,
  isShortStaySchengen,
  pooledVisits,
  shortStaySchengenVisas,
  validityOf,
  visitsOn,
} from './utils/visas';
export { visitsOverlap, visitState } from './utils/visitDates';
export { visitEffect } from './utils/visitEffect';
