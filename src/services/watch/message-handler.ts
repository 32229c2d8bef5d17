import { describeError } from '@/errors/user-error';

import type { Journal } from '../journal';
import { PhotoError } from '../photo/photo-error';
import {
	createReply,
	parseAction,
	PROTOCOL_VERSION,
	type WatchAction,
	type WatchReply,
} from './messages';
import { type PhotoSources, saveAction } from './save-action';

/** The returned function resolves to the JSON reply to a message from the watch, and never rejects. */
export function createMessageHandler(
	journal: Journal,
	sources: PhotoSources,
): (message: unknown) => Promise<string> {
	// Copies of an action share one attempt. Different actions do not wait for each other.
	const pendingReplies = new Map<string, Promise<WatchReply>>();

	async function answerAction(action: WatchAction): Promise<WatchReply> {
		const { actionId } = action;
		try {
			return createReply(actionId, await saveAction(journal, sources, action));
		} catch (error) {
			return {
				version: PROTOCOL_VERSION,
				actionId,
				status: error instanceof PhotoError ? 'declined' : 'failed',
				message: `iPhone: ${describeError(error, 'Couldn’t save this yet.')}`,
			};
		} finally {
			pendingReplies.delete(actionId);
		}
	}

	return async (message) => {
		const result = parseAction(message);
		if ('reply' in result) return JSON.stringify(result.reply);
		const { action } = result;
		const reply = pendingReplies.get(action.actionId) ?? answerAction(action);
		pendingReplies.set(action.actionId, reply);
		return JSON.stringify(await reply);
	};
}
