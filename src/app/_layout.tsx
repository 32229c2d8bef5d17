export { AppShell as default } from '@/components/layout/app-shell';

/** Keeps the tabs beneath a page that was opened by a link or a reload. */
export const unstable_settings = { anchor: '(tabs)' };
