export { DocumentRemindersScreen as default } from '@/features/reminders';
