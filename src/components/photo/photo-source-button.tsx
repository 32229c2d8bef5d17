import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ComponentProps, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/hooks/use-runtime';
import type { PhotoSource } from '@/platform/photo-picker/types';

import { IconButton } from '../ui/icon-button';
import { MenuSheet } from '../ui/menu-sheet';

interface PhotoSourceButtonProps extends ComponentProps<typeof IconButton> {
	readonly onChoose: (source: PhotoSource) => void;
}

/** Offers the library and the camera on a phone, and opens the file chooser at once on web. */
export function PhotoSourceButton({ onChoose, ...buttonProps }: PhotoSourceButtonProps) {
	const { hasCamera } = useAdapters().photoPicker;
	const [isOpen, setIsOpen] = useState(false);
	const offerSources = () => {
		if (!hasCamera) return onChoose('library');
		Keyboard.dismiss();
		setIsOpen(true);
	};
	return (
		<>
			<IconButton onPress={offerSources} {...buttonProps} />
			<MenuSheet
				title={buttonProps.label}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				actions={[
					{ title: 'Take a photo', icon: Camera, onSelect: () => onChoose('camera') },
					{
						title: 'Choose from library',
						icon: Images,
						onSelect: () => onChoose('library'),
					},
				]}
			/>
		</>
	);
}
