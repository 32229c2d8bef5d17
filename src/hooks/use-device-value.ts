import { useQuery } from '@tanstack/react-query';

import { type DeviceValue, getDeviceValue, setDeviceValue } from '@/services/device-values';
import { showErrorToast } from '@/stores/toast';

import { getDeviceValueQueryKey } from './query-keys';
import { useOpenJournal } from './use-runtime';

/** The stored value (undefined while it loads) and its setter, which reports its own failure. */
export function useDeviceValue<Value>(
	definition: DeviceValue<Value>,
): readonly [Value | undefined, (value: Value) => Promise<void>] {
	const journal = useOpenJournal();
	const { data } = useQuery({
		queryKey: getDeviceValueQueryKey(definition.key),
		queryFn: () => getDeviceValue(journal, definition),
	});
	return [data, (value) => setDeviceValue(journal, definition, value).catch(showErrorToast)];
}
