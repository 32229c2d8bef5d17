export { TabNavigator as default } from '@/components/layout/tab-navigator';
