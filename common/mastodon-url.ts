const STATUS_URL_PATTERN =
	/^(https:\/\/[a-z\d.-]+)\/(?:@[\w.@-]+|(?:ap\/)?users\/[\w.-]+\/statuses)\/(\d{1,30})\/?(?:[?#][!-~]*)?$/i;

/** Returns the API address of the status at `postUrl`, or null if that is not a Mastodon status. */
export function toStatusApiUrl(postUrl: string): string | null {
	const [, origin, statusId] = STATUS_URL_PATTERN.exec(postUrl) ?? [];
	return origin ? `${origin}/api/v1/statuses/${statusId}` : null;
}
