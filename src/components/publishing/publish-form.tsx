import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { locale } from '@/platform/locale';
import { refreshKnownPages } from '@/services/publishing/known-pages';
import { selectPageContent } from '@/services/publishing/page-content';
import { publishEntry } from '@/services/publishing/publish-entry';
import { apiClient, useAccountStore } from '@/stores/account-store';
import { usePreferenceStore } from '@/stores/preference-store';
import { useSyncStore } from '@/stores/sync-store';
import type { Entry } from '@/types/entry';
import type { Publication } from '@common/api/publishing';
import { formatWeather } from '@common/context-format';

import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { SwitchRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';
import { PagePreview } from './page-preview';

interface PublishFormProps {
	readonly entry: Entry;
	readonly page: Publication | undefined;
	readonly onPublished: () => void;
}

export function PublishForm({ entry: currentEntry, page, onPublished }: PublishFormProps) {
	const { journal, photoLibrary } = useRuntime();
	const isEncrypted = useAccountStore(({ cipher }) => cipher !== null);
	const { fontFamily, fontSize } = usePreferenceStore();
	// An edit that syncs in while the writer reads the preview is not published.
	const [entry] = useState(currentEntry);
	const [hasPlace, setHasPlace] = useState(page?.hasPlace ?? false);
	const [hasWeather, setHasWeather] = useState(page?.hasWeather ?? false);
	const options = { hasPlace, hasWeather, appearance: { fontFamily, fontSize, locale } };
	const publication = useMutation({
		async mutationFn() {
			await useSyncStore.getState().syncNow?.();
			await publishEntry(photoLibrary, apiClient, entry, options);
		},
		onSuccess: onPublished,
		// The page is up if only the response was lost.
		onError: () => void refreshKnownPages(journal, apiClient).catch(noop),
	});
	const { isPending } = publication;
	const { placeName } = entry.context;
	const weather = formatWeather(entry.context, locale);

	return (
		<>
			<PagePreview entry={entry} content={selectPageContent(entry, options)} />
			{placeName || weather ? (
				<RowGroup>
					{placeName ? (
						<SwitchRow
							icon={MapPin}
							title="Show place"
							description={placeName}
							isOn={hasPlace}
							onChange={setHasPlace}
							disabled={isPending}
						/>
					) : null}
					{weather ? (
						<SwitchRow
							icon={CloudSun}
							title="Show weather"
							description={weather}
							isOn={hasWeather}
							onChange={setHasWeather}
							disabled={isPending}
						/>
					) : null}
				</RowGroup>
			) : null}
			<Text variant="detail" className="px-1">
				Anyone with the link can read this page. Coordinates and photo details are never
				included.
				{isEncrypted &&
					' The page is not end-to-end encrypted: your server keeps a readable copy until you unpublish it.'}
			</Text>
			<ErrorMessage error={publication.error} />
			<Button
				label={page ? 'Update page' : 'Publish page'}
				isBusy={isPending}
				onPress={publication.mutate}
			/>
		</>
	);
}
