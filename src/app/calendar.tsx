export { CalendarScreen as default } from '@/features/reminders';
