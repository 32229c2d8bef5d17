import { UserError } from '@/errors/user-error';

const FORMAT_VERSION = 1;

export interface WrappedKey {
	/** Rises each time the recovery code is replaced. */
	readonly revision: number;
	/** Base64. */
	readonly sealedKey: string;
}

export function formatWrappedKey({ revision, sealedKey }: WrappedKey): string {
	return `${FORMAT_VERSION}.${revision}.${sealedKey}`;
}

/** A damaged `text` gets revision 0, so that a device's own copy replaces it. */
export function parseWrappedKey(text: string): WrappedKey {
	const [version, revision, sealedKey = ''] = text.split('.');
	if (Number(version) > FORMAT_VERSION)
		throw new UserError(
			'Your key was saved by a newer Yestern. Update the app on this device.',
		);
	return { revision: Number(revision) || 0, sealedKey };
}
