import { useEffect, useState } from 'react';

import { loadInterfaceFonts } from '@/platform/fonts';
import { type OpenedRuntime, openRuntime } from '@/runtime/open-runtime';
import type { Runtime } from '@/runtime/types';
import { flushPendingSaves } from '@/stores/pending-saves';
import { showErrorToast } from '@/stores/toast';

import { useAdapters } from './use-runtime';

type StartupState =
	| { readonly status: 'opening' | 'takenOver' }
	| { readonly status: 'failed'; readonly error: unknown }
	| { readonly status: 'open'; readonly runtime: Runtime };

/** Opens the journal, and hands it over when another browser tab asks for it. */
export function useStartup(): StartupState & { readonly reopen: () => void } {
	const adapters = useAdapters();
	const [state, setState] = useState<StartupState>({ status: 'opening' });
	const [attemptCount, setAttemptCount] = useState(0);

	useEffect(() => {
		let isClosed = false;
		const closeRuntime = async () => {
			if (isClosed) return;
			isClosed = true;
			await opening.then(
				(opened) => opened.close(),
				() => undefined,
			);
		};
		// If the text cannot be saved this tab keeps the journal, and the other one keeps asking.
		const handOver = async () => {
			await ready;
			await flushPendingSaves();
			setState({ status: 'takenOver' });
			await closeRuntime();
		};
		const opening: Promise<OpenedRuntime> = openRuntime(
			adapters,
			() => void handOver().catch(showErrorToast),
		);
		const ready = Promise.allSettled([opening, loadInterfaceFonts()]).then(([result]) => {
			if (isClosed) return;
			setState(
				result.status === 'fulfilled'
					? { status: 'open', runtime: result.value.runtime }
					: { status: 'failed', error: result.reason },
			);
		});
		return () => void closeRuntime();
	}, [adapters, attemptCount]);

	return {
		...state,
		reopen() {
			setState({ status: 'opening' });
			setAttemptCount(attemptCount + 1);
		},
	};
}
