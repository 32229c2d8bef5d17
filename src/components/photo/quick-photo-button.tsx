import Camera from 'lucide-react-native/icons/camera';

import { navigateToEditor, useDraftCreator } from '@/hooks/use-entry-navigation';
import { useRuntime } from '@/hooks/use-runtime';
import type { PhotoSource } from '@/platform/photo-picker/types';
import { addPhotos, pickPhotos } from '@/runtime/photo-addition';
import { loadEntry } from '@/services/entry/entry-store';
import { MAX_ENTRY_PHOTOS } from '@/services/photo/photo-error';
import { updatePhotoAddition } from '@/stores/photo-addition-store';
import { showErrorToast } from '@/stores/toast';

import { PhotoSourceButton } from './photo-source-button';

/** Starts an entry from a photo. One from the library gives the entry its date and place. */
export function QuickPhotoButton() {
	const runtime = useRuntime();
	const createDatedDraft = useDraftCreator();
	const startPhotoEntry = async (source: PhotoSource) => {
		const files = await pickPhotos(runtime, source, MAX_ENTRY_PHOTOS, null);
		const draft =
			files.length > 0 && (await loadEntry(runtime.journal, await createDatedDraft()));
		if (!draft) return;
		updatePhotoAddition(draft.id, { isEditorOpen: true });
		navigateToEditor(draft.id);
		await addPhotos(runtime, draft, files, source === 'library' ? 'apply' : 'ignore');
	};
	return (
		<PhotoSourceButton
			variant="secondary"
			icon={Camera}
			label="Quick photo"
			onChoose={(source) => void startPhotoEntry(source).catch(showErrorToast)}
		/>
	);
}
