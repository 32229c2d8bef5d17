export { EntryPage as default } from '@/components/entry/entry-page';
