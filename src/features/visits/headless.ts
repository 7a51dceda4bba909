export { visitSchema } from './schema';
export { setEesDate } from './services/eesStorage';
export { markVisaFree, saveStayRule, stayRuleTable } from './services/stayRuleStorage';
export { type LeaveDate, listLeaveDates, readTravellers } from './services/travelLog';
export { listVisits, overlapMessage, saveVisits, visitTable } from './services/visitStorage';
export { limitNames } from './strings';
export type {
  Journey,
  Permission,
  RollingLimit,
  RuleOwner,
  Traveller,
  Visit,
  VisitDates,
  VisitFields,
  VisitInput,
} from './types';
export { countedVisits } from './utils/countedDays';
export { currentStay } from './utils/currentStay';
export { deadlinesOf, earliest, visaDeadlines } from './utils/deadlines';
export { deletionWarning } from './utils/deletionWarning';
export { eesSummary } from './utils/ees';
export { formatVisitDates } from './utils/labels';
export { dayCountIn } from './utils/nextStay';
export { findOverstays } from './utils/overstays';
export { placeInSentence, placeOf, SCHENGEN } from './utils/places';
export { canHoldVisits, proposeDocument } from './utils/proposeDocument';
export {
  admitsTo,
  hasDates,
  isCitizen,
  isEuropeanIdCard,
  isValidOn,
  movesFreely,
  nationalityOn,
  visaFreeRuleOn,
} from './utils/rights';
export { earliestStart, stayAllowance } from './utils/stayAllowance';
export { entriesBeyond, stayWith } from './utils/stays';
export { SCHENGEN_LIMIT, stayUsage } from './utils/stayUsage';
export { lastSchengenEntryDate, schengenAcceptsUntil } from './utils/tenYearRule';
export { draftVisit, termsOf } from './utils/terms';
export { withVisit } from './utils/travellers';
export { byDates, findOverlap, lastDateOf, visitLength } from './utils/visitDates';
