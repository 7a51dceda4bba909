export { DocumentPlansSection } from './components/DocumentPlansSection';
export { listPlans } from './headless';
export { usePlanRenewal } from './hooks/usePlanRenewal';
export { EditPlanScreen } from './screens/EditPlanScreen';
export { NewPlanScreen } from './screens/NewPlanScreen';
export { PlanScreen } from './screens/PlanScreen';
export { PlansScreen } from './screens/PlansScreen';
