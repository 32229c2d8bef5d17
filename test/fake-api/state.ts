import type { AccountKey } from '../../common/api/encryption-key';
import type { StoredPhoto } from '../../common/api/photos';
import type { RecordWrite } from '../../common/api/sync';

export interface FakeRecord extends RecordWrite {
	readonly updatedAt: number;
	readonly writeId: string;
	readonly byteCount: number;
}

export interface FakePhoto extends StoredPhoto {
	readonly bytes: Uint8Array;
	readonly contentType: string;
	readonly expiresAt: number;
}

export interface FakeSession {
	readonly id: string;
	readonly name: string;
	readonly createdAt: number;
}

/** The values in the maps are immutable, so a snapshot copies only the maps. */
export interface FakeAccount {
	readonly id: string;
	readonly email: string;
	readonly createdAt: number;
	password: string | null;
	key: AccountKey | null;
	lastUpdatedAt: number;
	lastWriteId: string;
	usedBytes: number;
	/** In ascending order of `updatedAt`. */
	readonly records: Map<string, FakeRecord>;
	/** Earlier write ids, with the time at which each was superseded. */
	readonly writeLog: Map<string, number>;
	/** By `<photoId>/<variant>`. */
	readonly photos: Map<string, FakePhoto>;
	/** By token. */
	readonly sessions: Map<string, FakeSession>;
}

export type FakeSnapshot = ReadonlyMap<string, FakeAccount>;

export function cloneAccounts(accounts: FakeSnapshot): Map<string, FakeAccount> {
	return new Map(
		[...accounts].map(([userId, account]) => [
			userId,
			{
				...account,
				records: new Map(account.records),
				writeLog: new Map(account.writeLog),
				photos: new Map(account.photos),
				sessions: new Map(account.sessions),
			},
		]),
	);
}
