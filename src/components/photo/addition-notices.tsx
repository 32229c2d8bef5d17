import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useOpenJournal } from '@/hooks/use-runtime';
import { applyPhotoContext } from '@/services/photo/photo-context';
import { updatePhotoAddition, usePhotoAddition } from '@/stores/photo-addition-store';
import { showErrorToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-number';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { formatTakenTime } from './photo-details';

const MAX_LISTED_FAILURES = 4;

/** One notice at a time, so that the text keeps its room: refused files, then the photo’s date. */
export function AdditionNotices({ entryId }: { readonly entryId: string }) {
	const journal = useOpenJournal();
	const { failures, suggestion } = usePhotoAddition(entryId);
	if (failures.length > 0) {
		const lines = failures.slice(0, MAX_LISTED_FAILURES);
		if (failures.length > lines.length)
			lines.push(`And ${failures.length - lines.length} more.`);
		return (
			<Notice
				isError
				icon={CircleAlert}
				title={`${formatCount(failures.length, 'file was', 'files were')} not added`}
				message={lines.join('\n')}
				className="mx-4 my-1"
			>
				<Button
					isCompact
					variant="secondary"
					label="Dismiss"
					onPress={() => updatePhotoAddition(entryId, { failures: [] })}
				/>
			</Notice>
		);
	}
	if (!suggestion) return null;
	const dismissSuggestion = () => updatePhotoAddition(entryId, { suggestion: null });
	const applySuggestion = () =>
		void applyPhotoContext(journal, entryId, suggestion).then(
			dismissSuggestion,
			showErrorToast,
		);
	const hasPlace = suggestion.lat !== undefined;
	return (
		<Notice
			aria-live="polite"
			icon={CalendarClock}
			title={hasPlace ? 'Use the photo’s date and place?' : 'Use the photo’s date?'}
			message={`Taken ${formatTakenTime(suggestion)}`}
			className="mx-4 my-1"
		>
			<Button isCompact label={hasPlace ? 'Use them' : 'Use it'} onPress={applySuggestion} />
			<Button isCompact variant="secondary" label="No, thanks" onPress={dismissSuggestion} />
		</Notice>
	);
}
