export { listPlans, planTable } from './services/planStorage';
export type { Plan } from './types';
