import { createLazyComponent } from '@/components/ui/lazy-component';

export default createLazyComponent(
	async () => (await import('@/components/settings/about-page')).AboutPage,
);
