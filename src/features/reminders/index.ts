export { CalendarRow } from './components/CalendarRows';
export { CallOutBanner, DismissCallOutsButton } from './components/CallOutBanner';
export { DocumentRemindersSection } from './components/DocumentRemindersSection';
export { ProblemBanner } from './components/ProblemNotice';
export { RemindersSettingsRow } from './components/RemindersSettingsRow';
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
export type { CallOut } from './types';
