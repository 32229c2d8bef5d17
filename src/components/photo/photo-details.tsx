import { View } from 'react-native';

import type { PhotoExif } from '@/types/entry';
import { formatInstant } from '@/utils/format-date';

import { Text } from '../ui/text';

/** Formats the time that the camera's clock showed. */
export function formatTakenTime({ takenAt, utcOffset }: PhotoExif): string | null {
	if (takenAt === undefined) return null;
	return utcOffset === undefined
		? formatInstant(takenAt, 'dateTime')
		: formatInstant(takenAt + utcOffset, 'dateTime', 'UTC');
}

function formatPosition({ lat, lng }: PhotoExif): string | null {
	if (lat === undefined || lng === undefined) return null;
	const formatDegrees = (degrees: number, hemispheres: string) =>
		`${Math.abs(degrees).toFixed(4)}°\u00a0${hemispheres[Number(degrees < 0)]}`;
	return `${formatDegrees(lat, 'NS')}, ${formatDegrees(lng, 'EW')}`;
}

export function PhotoDetails({ exif }: { readonly exif: PhotoExif }) {
	const lines = [formatTakenTime(exif), exif.camera, formatPosition(exif)].filter(Boolean);
	return (
		<View testID="photo-details" className="flex-1">
			{lines.map((line, index) => (
				<Text
					key={index}
					variant={index === 0 ? 'strong' : 'caption'}
					className="text-center"
				>
					{line}
				</Text>
			))}
		</View>
	);
}
