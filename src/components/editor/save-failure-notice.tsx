import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { describeError } from '@/errors/user-error';
import type { Autosaver } from '@/services/editor/autosaver';

import { copyText } from '../entry/copy-text';
import { COLUMN_CLASS_NAME } from '../layout/page';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function SaveFailureNotice({ autosaver }: { readonly autosaver: Autosaver }) {
	const subscribe = useCallback(
		(listener: () => void) => autosaver.subscribe('error', listener),
		[autosaver],
	);
	const error = useSyncExternalStore(subscribe, autosaver.getError);
	if (error === null) return null;
	return (
		<View className={`px-4 py-2 ${COLUMN_CLASS_NAME}`}>
			<Notice
				isError
				icon={CircleAlert}
				title="Not saved yet"
				message={`${describeError(error, 'Saving did not work.')} Your text is still here.`}
			>
				<Button isCompact label="Try again" onPress={() => void autosaver.flush()} />
				<Button
					isCompact
					variant="secondary"
					label="Copy text"
					onPress={() => copyText(autosaver.getText())}
				/>
			</Notice>
		</View>
	);
}
