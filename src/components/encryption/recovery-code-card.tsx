import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { Platform, View } from 'react-native';

import { useOpenJournal } from '@/hooks/use-runtime';
import { printRecoveryCode, saveRecoveryCode } from '@/runtime/recovery-code-outputs';
import { showErrorToast } from '@/stores/toast';

import { copyText } from '../entry/copy-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

const CODE_STYLE = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' };

export function RecoveryCodeCard({ recoveryCode }: { readonly recoveryCode: string }) {
	const journal = useOpenJournal();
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
				<Button
					isCompact
					variant="secondary"
					icon={Download}
					label="Save"
					onPress={() => saveRecoveryCode(journal, recoveryCode).catch(showErrorToast)}
				/>
				<Button
					isCompact
					variant="secondary"
					icon={Printer}
					label="Print"
					onPress={() => printRecoveryCode(journal, recoveryCode).catch(showErrorToast)}
				/>
			</View>
		</Card>
	);
}
