import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import { useEntryUpdater } from '@/hooks/use-entry';
import { useOpenJournal } from '@/hooks/use-runtime';
import { computeTextEdit, insertBlock } from '@/services/editor/text-edit';
import { attachPhotos, detachPhoto, reorderPhotos } from '@/services/entry/entry-updates';
import { applyPhotoContext } from '@/services/photo/photo-context';
import { showErrorToast, showToast } from '@/stores/toast';
import type { EntryPhoto } from '@/types/entry';
import { formatPhotoReference, removePhotoReferences } from '@common/markdown/photo-references';

import type { EditorPartProps } from '../editor/editor-part-props';
import type { MenuAction } from '../ui/menu-sheet';
import { formatTakenTime } from './photo-details';

/** The editor's menu for one of the entry's photos. */
export function usePhotoActions(
	{ entry, editor }: EditorPartProps,
	photo: EntryPhoto,
): MenuAction[] {
	const journal = useOpenJournal();
	const applyUpdates = useEntryUpdater();
	const photoIds = entry.photos.map(({ id }) => id);
	const index = photoIds.indexOf(photo.id);
	const takenTime = formatTakenTime(photo.exif);

	const insertReference = () =>
		editor.runCommand((text, selection) =>
			insertBlock(text, selection, formatPhotoReference(photo.id)),
		);
	const movePhoto = (step: number) => {
		const orderedIds = photoIds.filter((id) => id !== photo.id);
		orderedIds.splice(index + step, 0, photo.id);
		void applyUpdates([entry.id], reorderPhotos(orderedIds));
	};
	const replaceText = (expectedText: string, nextText: string) =>
		editor.runCommand((text) =>
			text === expectedText && text !== nextText ? computeTextEdit(text, nextText) : null,
		);
	const removePhoto = async () => {
		if (!(await applyUpdates([entry.id], detachPhoto(photo.id)))) return;
		const previousText = editor.autosaver.getText();
		const remainingText = removePhotoReferences(previousText, photo.id);
		replaceText(previousText, remainingText);
		const restorePhoto = () => {
			replaceText(remainingText, previousText);
			void applyUpdates([entry.id], attachPhotos([photo]), reorderPhotos(photoIds));
		};
		showToast('Photo removed', { label: 'Undo', onPress: restorePhoto });
	};

	const actions: (MenuAction | false)[] = [
		{
			title: 'Place in the text',
			description: 'At the cursor',
			icon: TextCursorInput,
			onSelect: insertReference,
		},
		index > 0 && { title: 'Move earlier', icon: ArrowLeft, onSelect: () => movePhoto(-1) },
		index < photoIds.length - 1 && {
			title: 'Move later',
			icon: ArrowRight,
			onSelect: () => movePhoto(1),
		},
		takenTime !== null && {
			title: photo.exif.lat === undefined ? 'Use its date' : 'Use its date and place',
			description: takenTime,
			icon: CalendarClock,
			onSelect: () =>
				void applyPhotoContext(journal, entry.id, photo.exif).catch(showErrorToast),
		},
		{
			title: 'Remove photo',
			icon: Trash,
			isDestructive: true,
			onSelect: () => void removePhoto(),
		},
	];
	return actions.filter((action) => action !== false);
}
