import { useEffect, useState } from 'react';

import { getDeviceTimeZone, toLocalDay } from '@common/time-zone';

import { useAdapters } from './use-runtime';

const CHECK_INTERVAL_MS = 60_000;

function getToday(): string {
	return toLocalDay(Date.now(), getDeviceTimeZone());
}

/** The device's current day, `yyyy-MM-dd`; it follows midnight and time zone changes. */
export function useToday(): string {
	const { lifecycle } = useAdapters();
	const [today, setToday] = useState(getToday);
	useEffect(() => {
		const updateToday = () => setToday(getToday());
		const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
		const unsubscribe = lifecycle.onForegroundChange(updateToday);
		return () => {
			clearInterval(timer);
			unsubscribe();
		};
	}, [lifecycle]);
	return today;
}
