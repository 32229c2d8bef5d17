import { router } from 'expo-router';
import Split from 'lucide-react-native/icons/split';

import type { Entry } from '@/types/entry';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function ConflictBanner({ entry }: { readonly entry: Entry }) {
	if (!entry.hasConflict || entry.deleted) return null;
	const isPair = entry.texts.length === 2;
	return (
		<Notice
			testID="conflict-banner"
			icon={Split}
			title={`Changed on ${isPair ? 'two' : 'several'} devices`}
			message={`${isPair ? 'Both' : `All ${entry.texts.length}`} versions are kept until you choose.`}
		>
			<Button
				isCompact
				label="Compare versions"
				onPress={() => router.navigate(`/entry/${entry.id}/conflict`)}
			/>
		</Notice>
	);
}
