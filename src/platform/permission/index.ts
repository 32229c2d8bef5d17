import { withTimeout } from 'es-toolkit/promise/withTimeout';

import { runSystemDialog } from '../system-dialog';

export const PROMPT_TIMEOUT_MS = 60_000;

type PermissionCall = () => Promise<{ readonly granted: boolean; readonly canAskAgain: boolean }>;

/** Prompts if the system still allows it. A prompt that is never answered counts as a refusal. */
export async function ensurePermission(
	getPermission: PermissionCall,
	requestPermission: PermissionCall,
): Promise<boolean> {
	const { granted, canAskAgain } = await getPermission();
	if (granted || !canAskAgain) return granted;
	return runSystemDialog(() => withTimeout(requestPermission, PROMPT_TIMEOUT_MS)).then(
		(response) => response.granted,
		() => false,
	);
}
