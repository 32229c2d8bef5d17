import { type RefObject, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLayoutStore } from '@/stores/layout-store';

import type { TextFieldHandle } from './text-field-props';

export type EditorMode = 'write' | 'preview' | 'fullScreen';

/** Holds the mode, and moves the focus and the surrounding layout with it. */
export function useEditorMode(fieldRef: RefObject<TextFieldHandle | null>) {
	const [mode, setMode] = useState<EditorMode>('write');
	useEffect(() => {
		if (mode === 'preview') Keyboard.dismiss();
		else fieldRef.current?.focus();
		if (mode !== 'fullScreen') return;
		useLayoutStore.setState({ isFullScreen: true });
		return () => useLayoutStore.setState({ isFullScreen: false });
	}, [mode, fieldRef]);
	return [mode, setMode] as const;
}
