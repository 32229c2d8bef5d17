import { type ComponentType, useEffect, useState } from 'react';

import { UserError } from '@/errors/user-error';

import { ErrorView, LoadingView } from './status-view';

const LOAD_ERROR = new UserError('This part of the app did not load. Check your connection.');

/** Loads the screens and sheets that are not needed at launch and have no heavy library of their own. */
export function loadSecondaryScreens() {
	return import('../secondary-screens');
}

/**
 * Keeps a component out of the first bundle: `createLazyComponent(async () => (await import('./x')).X)`.
 * Unlike `React.lazy`, a failed download can be retried.
 */
export function createLazyComponent<Props extends object>(
	loadComponent: () => Promise<ComponentType<Props>>,
) {
	let Loaded: ComponentType<Props> | undefined;
	return function LazyComponent(props: Props) {
		const [status, setStatus] = useState(Loaded ? 'loaded' : 'loading');
		useEffect(() => {
			if (status !== 'loading') return;
			loadComponent().then(
				(component) => {
					Loaded = component;
					setStatus('loaded');
				},
				() => setStatus('failed'),
			);
		}, [status]);
		if (Loaded) return <Loaded {...props} />;
		return status === 'failed' ? (
			<ErrorView error={LOAD_ERROR} onRetry={() => setStatus('loading')} />
		) : (
			<LoadingView />
		);
	};
}
