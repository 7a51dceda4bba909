export * from './components/DocumentPlansSection';
export * from './hooks/usePlanRenewal';
export * from './headless';
export * from './screens/EditPlanScreen';
export * from './screens/NewPlanScreen';
export * from './screens/PlanScreen';
export * from './screens/PlansScreen';
