import { createLazyComponent } from '@/components/ui/lazy-component';

export default createLazyComponent(
	async () => (await import('@/components/sign-in/sign-in-page')).SignInPage,
);
