export { StarredPage as default } from '@/components/starred/starred-page';
