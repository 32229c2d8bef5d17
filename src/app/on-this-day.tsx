import { createLazyComponent } from '@/components/ui/lazy-component';

export default createLazyComponent(
	async () => (await import('@/components/on-this-day/on-this-day-page')).OnThisDayPage,
);
