import { useQuery } from '@tanstack/react-query';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { describeError } from '@/errors/user-error';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useNewEntry } from '@/hooks/use-entry-navigation';
import { useIsWideLayout } from '@/hooks/use-layout';
import { useOpenJournal } from '@/hooks/use-runtime';
import { drawPrompt, IS_PROMPT_CARD_SHOWN } from '@/services/prompt/prompt-deck';
import { showToast } from '@/stores/toast';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

/** Heads the Timeline in the wide layout. */
export function PromptCard() {
	const journal = useOpenJournal();
	const startNewEntry = useNewEntry();
	const [isTurnedOn, setIsTurnedOn] = useDeviceValue(IS_PROMPT_CARD_SHOWN);
	const isShown = useIsWideLayout() && isTurnedOn === true;
	const { data, error, refetch } = useQuery({
		queryKey: ['prompt'],
		queryFn: () => drawPrompt(journal),
		enabled: isShown,
	});
	if (!isShown) return null;

	const hideCard = () => {
		showToast('Prompts are off', { label: 'Undo', onPress: () => setIsTurnedOn(true) });
		void setIsTurnedOn(false);
	};
	return (
		<Card testID="prompt-card" className="mx-4 mb-2 pe-2 pt-1.5">
			<View className="flex-row items-center justify-between">
				<Text variant="label">{data?.kind === 'quote' ? 'A thought' : 'A question'}</Text>
				<IconButton
					icon={X}
					size={16}
					tone="muted"
					label="Turn off prompts"
					onPress={hideCard}
				/>
			</View>
			<Text
				testID="prompt-text"
				aria-live="polite"
				variant={error ? 'detail' : 'subheading'}
				className="min-h-21 pe-3"
			>
				{error
					? describeError(error, 'The prompts did not load. Try another.')
					: data?.text}
			</Text>
			<View className="flex-row flex-wrap items-center justify-between pt-2">
				<Button
					isCompact
					variant="secondary"
					label="Write about this"
					isDisabled={!data || !!error}
					onPress={() => startNewEntry({ prompt: data?.text })}
				/>
				<IconButton icon={Shuffle} size={18} label="Another prompt" onPress={refetch} />
			</View>
		</Card>
	);
}
