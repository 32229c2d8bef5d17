import { createLazyComponent, loadSecondaryScreens } from '@/components/ui/lazy-component';

export default createLazyComponent(async () => (await loadSecondaryScreens()).ContextSettingsPage);
