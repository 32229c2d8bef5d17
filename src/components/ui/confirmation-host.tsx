import { useState } from 'react';
import { View } from 'react-native';

import { useConfirmationStore } from '@/stores/confirmation-store';

import { Button } from './button';
import { Sheet } from './sheet';

/** Shows the question of `requestConfirmation`. */
export function ConfirmationHost() {
	const { request } = useConfirmationStore();
	const [answer, setAnswer] = useState<boolean | null>(null);
	if (!request) return null;

	const resolveRequest = () => {
		useConfirmationStore.setState({ request: null });
		setAnswer(null);
		request.resolve(answer ?? false);
	};
	return (
		<Sheet
			title={request.title}
			description={request.message}
			isOpen={answer === null}
			onClose={() => setAnswer(false)}
			onClosed={resolveRequest}
		>
			<View className="gap-2">
				<Button
					label={request.confirmLabel}
					variant={request.isDestructive ? 'danger' : 'primary'}
					onPress={() => setAnswer(true)}
				/>
				<Button
					label={request.cancelLabel ?? 'Cancel'}
					variant="secondary"
					onPress={() => setAnswer(false)}
				/>
			</View>
		</Sheet>
	);
}
