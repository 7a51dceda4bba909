export { CalendarRow } from './components/CalendarRows';
export { CallOuts } from './components/CallOuts';
export { DocumentRemindersSection } from './components/DocumentRemindersSection';
export { ProblemNotice } from './components/ProblemNotice';
export { RemindersSettingsRow } from './components/RemindersSettingsRow';
export { copyReminderOverride } from './headless';
export { useCallOuts } from './hooks/useCallOuts';
export {
  type ReminderProblem,
  type ReminderStatus,
  useRemedy,
  useReminderProblems,
  useReminderStatus,
} from './hooks/useReminderProblems';
export { useReminderTaps } from './hooks/useReminderTaps';
export { CalendarScreen } from './screens/CalendarScreen';
export { DocumentRemindersScreen } from './screens/DocumentRemindersScreen';
export { RemindersScreen } from './screens/RemindersScreen';
export { calendarStep, remindersStep } from './services/catchUpSteps';
export { problemWords } from './strings';
