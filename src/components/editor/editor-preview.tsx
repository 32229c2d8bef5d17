import { ScrollView, View } from 'react-native';

import { EntryBody } from '../entry/entry-body';
import { COLUMN_CLASS_NAME } from '../layout/page';
import { Text } from '../ui/text';
import type { EditorPartProps } from './editor-part-props';
import { useSettledText } from './use-settled-text';

export function EditorPreview({ entry, editor }: EditorPartProps) {
	const text = useSettledText(editor.autosaver);
	return (
		<ScrollView>
			<View testID="editor-preview" className={`px-5 pt-3 pb-12 ${COLUMN_CLASS_NAME}`}>
				{text.trim() ? (
					<EntryBody entry={{ ...entry, text }} />
				) : (
					<Text tone="muted">Nothing to preview yet.</Text>
				)}
			</View>
		</ScrollView>
	);
}
