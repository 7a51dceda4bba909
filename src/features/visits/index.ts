export * from './components/DocumentVisitsSection';
export * from './components/LoadedLog';
export * from './hooks/useCountedDaysWarning';
export { openVisits } from './hooks/useVisaChoice';
export * from './headless';
export * from './screens/StayRuleScreen';
export * from './screens/VisaFreeScreen';
export * from './screens/VisitEditorScreens';
export * from './screens/VisitsScreen';
