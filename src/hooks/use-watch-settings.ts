import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CameraRoll } from '@/platform/camera-roll/types';
import { listTemplates } from '@/services/watch/templates';
import { showErrorToast } from '@/stores/toast';

import { RECORDS_QUERY_KEY } from './query-keys';
import { useAdapters, useOpenJournal } from './use-runtime';

export function useTemplates() {
	const journal = useOpenJournal();
	return useQuery({
		queryKey: [RECORDS_QUERY_KEY, 'templates'],
		queryFn: () => listTemplates(journal),
	});
}

/** `access` is read again when the writer returns from the system's settings. */
export function useCameraRollAccess(cameraRoll: CameraRoll) {
	const { lifecycle } = useAdapters();
	const { data: access, refetch } = useQuery({
		queryKey: ['camera-roll-access'],
		queryFn: () => cameraRoll.getAccess(),
		staleTime: 0,
	});
	useEffect(() => lifecycle.onForegroundChange(() => void refetch()), [lifecycle, refetch]);
	const requestAccess = () =>
		void cameraRoll.requestAccess().then(() => refetch(), showErrorToast);
	return { access, requestAccess };
}
