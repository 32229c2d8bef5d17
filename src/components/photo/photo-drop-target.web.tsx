import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { toPickedPhoto } from '@/platform/photo-picker/picked-file';

import type { EditorPartProps } from '../editor/editor-part-props';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { usePhotoAdder } from './add-photo-button';

/** Office suites put a picture of the selection on the clipboard beside its text. */
function isCopiedText(clipboard: DataTransfer): boolean {
	return clipboard.types.includes('text/html') && clipboard.getData('text/plain').trim() !== '';
}

export function PhotoDropTarget(props: EditorPartProps) {
	const addFiles = usePhotoAdder(props);
	const [isDragging, setIsDragging] = useState(false);
	const acceptFiles = useEffectEvent((event: Event, data: DataTransfer | null) => {
		setIsDragging(false);
		if (!data?.files.length) return;
		event.preventDefault();
		addFiles(Array.from(data.files, toPickedPhoto));
	});

	useEffect(() => {
		const controller = new AbortController();
		const options = { signal: controller.signal };
		const handlePaste = (event: ClipboardEvent) => {
			const { clipboardData } = event;
			if (clipboardData && !isCopiedText(clipboardData)) acceptFiles(event, clipboardData);
		};
		const handleDragOver = (event: DragEvent) => {
			if (!event.dataTransfer?.types.includes('Files')) return;
			event.preventDefault();
			setIsDragging(true);
		};
		window.addEventListener('paste', handlePaste, options);
		window.addEventListener('dragover', handleDragOver, options);
		window.addEventListener(
			'dragleave',
			(event) => event.relatedTarget ?? setIsDragging(false),
			options,
		);
		window.addEventListener('drop', (event) => acceptFiles(event, event.dataTransfer), options);
		return () => controller.abort();
	}, []);

	if (!isDragging) return null;
	return (
		<View className="pointer-events-none absolute inset-3 items-center justify-center gap-3 rounded-4xl border border-dashed border-muted bg-background">
			<Icon icon={ImagePlus} size={24} tone="muted" />
			<Text variant="subheading">Drop photos here</Text>
		</View>
	);
}
