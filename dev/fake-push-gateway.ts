import type { PushGateway } from '@/platform/push-gateway/types';
import type { Reminder } from '@/types/reminder';

type PushCall =
	| { readonly method: 'register'; readonly token: string }
	| { readonly method: 'schedule'; readonly reminder: Reminder };

/** Records its calls in memory and sends nothing. */
export function createFakePushGateway(): PushGateway & { readonly calls: readonly PushCall[] } {
	const calls: PushCall[] = [];
	return {
		calls,
		register: async (token) => void calls.push({ method: 'register', token }),
		schedule: async (reminder) => void calls.push({ method: 'schedule', reminder }),
	};
}
