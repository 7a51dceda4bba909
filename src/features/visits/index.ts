export { DocumentVisitsSection } from './components/DocumentVisitsSection';
export { ScreenWithTravellers } from './components/LoadedTravellers';
export { NoPassport } from './components/NoVisits';
export { type Party, StayLine, usePartiesAway } from './components/StayLine';
export { TenYearRuleNotice } from './components/TenYearRuleNotice';
export { DateRangeField } from './fields/DateRangeField';
export { PeopleField } from './fields/PeopleField';
export { RecentCountries } from './fields/RecentCountries';
export { useAddDocument } from './hooks/useAddDocument';
export { useVisitsWarning } from './hooks/useVisitsWarning';
export { openPlace, openStayRule, openVisit, openVisits } from './navigation';
export { PlaceScreen } from './screens/PlaceScreen';
export { VisaFreeRuleScreen, VisaRuleScreen } from './screens/StayRuleScreens';
export {
  EditVisitScreen,
  NewVisitOnDocumentScreen,
  NewVisitScreen,
} from './screens/VisitEditorScreens';
export { VisitsScreen } from './screens/VisitsScreen';
