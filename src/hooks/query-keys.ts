/** The first part of the key of every query that reads records; see runtime/query-invalidation.ts. */
export const RECORDS_QUERY_KEY = 'records';

export function getDeviceValueQueryKey(key: string): readonly string[] {
	return ['device-value', key];
}
