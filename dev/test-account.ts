import { encodeState } from '@/db/state-codec';
import { createEntryState } from '@/services/entry/entry-store';
import { encodeRecord } from '@/services/sync/payload';

import type { ServerContext } from '../server/context';
import { storePassword } from '../server/services/account/passwords';
import {
	authenticateToken,
	createSession,
	revokeSession,
} from '../server/services/account/sessions';
import { findUser, getOrCreateUser } from '../server/services/account/users';
import { pushRecords } from '../server/services/sync/push';
import { createDemoEntries } from './demo-journal';

export const TEST_LOGIN = { email: 'writer@example.com', password: 'yestern-dev' };

/** Creates the test login's account with the demo journal, unless the account exists. */
export async function seedTestAccount(context: ServerContext): Promise<void> {
	if (await findUser(context.pool, TEST_LOGIN.email)) return;
	const time = context.getTime();
	const records = await Promise.all(
		createDemoEntries(time).map((entry) => {
			const json = encodeState(createEntryState(entry, { writerId: 'seed', time }));
			return encodeRecord(null, { id: entry.id, baseUpdatedAt: null, json });
		}),
	);
	const user = await getOrCreateUser(context.pool, TEST_LOGIN.email, time);
	await storePassword(context.pool, user.id, TEST_LOGIN.password);
	const { token } = await createSession(context, user, 'Seed');
	const session = await authenticateToken(context, token);
	await pushRecords(context, session, { cursor: null, records });
	await revokeSession(context, user.id, session.id);
}
