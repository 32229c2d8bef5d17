export { CalendarPage as default } from '@/components/calendar/calendar-page';
