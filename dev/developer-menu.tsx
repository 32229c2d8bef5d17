import BookOpen from 'lucide-react-native/icons/book-open';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useOpenJournal } from '@/hooks/use-runtime';
import { addEntries } from '@/services/entry/entry-store';
import { showErrorToast, showToast } from '@/stores/toast';

import { createDemoEntries } from './demo-journal';
import { addGeneratedEntries } from './generated-journal';

export function DeveloperMenu() {
	const journal = useOpenJournal();
	const [isOpen, setIsOpen] = useState(false);
	const [countText, setCountText] = useState('10000');
	const [addedCount, setAddedCount] = useState<number | null>(null);
	const entryCount = Number(countText);
	const isCountValid = Number.isInteger(entryCount) && entryCount > 0;

	const reportCompletion = (loading: Promise<unknown>) =>
		loading
			.then(() => showToast('Entries added'), showErrorToast)
			.finally(() => {
				setAddedCount(null);
				setIsOpen(false);
			});
	const generateJournal = () => {
		setAddedCount(0);
		void reportCompletion(
			addGeneratedEntries(journal, entryCount, {
				seed: Date.now(),
				onProgress: setAddedCount,
			}),
		);
	};

	return (
		// Uniwind generates classes from src/ only.
		<View style={{ position: 'absolute', start: 8, bottom: 88 }}>
			<IconButton
				variant="filled"
				icon={Wrench}
				size={16}
				tone="muted"
				label="Developer menu"
				onPress={() => setIsOpen(true)}
			/>
			<Sheet title="Developer menu" isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<RowGroup>
					<ListRow
						icon={BookOpen}
						title="Load the demo journal"
						description="Four years of entries"
						onPress={() =>
							reportCompletion(
								addEntries(journal, createDemoEntries(journal.getTime())),
							)
						}
					/>
				</RowGroup>
				<TextField
					label="Entries to generate"
					inputMode="numeric"
					value={countText}
					onChangeText={setCountText}
					errorMessage={isCountValid ? undefined : 'Enter a whole number.'}
				/>
				{addedCount === null ? (
					<Button
						label="Generate entries"
						isDisabled={!isCountValid}
						onPress={generateJournal}
					/>
				) : (
					<ProgressBar
						label="Generating"
						completedCount={addedCount}
						totalCount={entryCount}
					/>
				)}
			</Sheet>
		</View>
	);
}
