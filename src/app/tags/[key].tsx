import { createLazyComponent } from '@/components/ui/lazy-component';

export default createLazyComponent(
	async () => (await import('@/components/tags/tag-page')).TagPage,
);
