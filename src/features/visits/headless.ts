export { setEesDate } from './services/eesStorage';
export { saveStayRule, stayRuleTable } from './services/stayRuleStorage';
export { readTravelLog } from './services/travelLog';
export { addVisaFreeVisit } from './services/visaFreeStorage';
export { addVisit, addVisits, listVisits, visitTable } from './services/visitStorage';
export type * from './types';
export { eesSummary } from './utils/ees';
export { formatVisitDates } from './utils/labels';
export { stayAllowance } from './utils/stayAllowance';
export { SCHENGEN_LIMIT } from './utils/stayUsage';
export { isVisaFree } from './utils/visaFree';
export {
  effectiveRule,
  entriesAllowed,
  entriesUsed,
  isSamePerson,
  isShortStaySchengen,
  validityOf,
  visitsOn,
} from './utils/visas';
export { visitLength } from './utils/visitDates';
