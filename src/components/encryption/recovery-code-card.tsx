import Copy from 'lucide-react-native/icons/copy';
import { Platform, View } from 'react-native';

import { copyText } from '../entry/copy-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

const CODE_STYLE = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' };

export function RecoveryCodeCard({ recoveryCode }: { readonly recoveryCode: string }) {
	return (
		<Card className="gap-5 py-6">
			<Text
				testID="recovery-code"
				selectable
				variant="entry"
				className="max-w-[16.5rem] self-center text-center text-xl leading-9"
				style={CODE_STYLE}
			>
				{recoveryCode}
			</Text>
			<View className="flex-row flex-wrap justify-center gap-2">
				<Button
					isCompact
					variant="secondary"
					icon={Copy}
					label="Copy"
					onPress={() => copyText(recoveryCode)}
				/>
			</View>
		</Card>
	);
}
