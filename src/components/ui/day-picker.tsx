import { createLazyComponent } from './lazy-component';

/** `MonthGrid`, with the calendar library loaded on first use. */
export const DayPicker = createLazyComponent(async () => (await import('./month-grid')).MonthGrid);
