export {
  dropLossPlan,
  finishPlansOfReplaced,
  openLossPlan,
  reopenPlansOfReplaced,
} from './services/documentPlans';
export { addPlan, listPlans, planTable, setPlanStatus } from './services/planStorage';
export type { FullPlan, Plan, PlanInput } from './types';
export { blankPlan, renewalDraft } from './utils/drafts';
export { planReminderDay } from './utils/planReminderDay';
