import { xor } from 'es-toolkit/array/xor';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { EntryPhoto } from '@/types/entry';

import { PhotoImage } from '../photo/photo-image';
import { Icon } from '../ui/icon';
import { LabelledGroup } from '../ui/row-group';
import { Touchable } from '../ui/touchable';

interface PhotoChoicesProps {
	readonly photos: readonly EntryPhoto[];
	readonly selectedIds: readonly string[];
	readonly maxCount: number;
	readonly onChange: (selectedIds: string[]) => void;
}

export function PhotoChoices({ photos, selectedIds, maxCount, onChange }: PhotoChoicesProps) {
	if (photos.length === 0 || maxCount === 0) return null;
	return (
		<LabelledGroup
			label="Photos"
			footnote={`Choose up to ${maxCount}. Their place and camera details are removed.`}
		>
			<View className="flex-row flex-wrap gap-2">
				{photos.map(({ id }, index) => {
					const isSelected = selectedIds.includes(id);
					return (
						<Touchable
							key={id}
							role="checkbox"
							aria-label={`Photo ${index + 1}`}
							aria-checked={isSelected}
							disabled={!isSelected && selectedIds.length >= maxCount}
							className="rounded-2xl"
							onPress={() => onChange(xor(selectedIds, [id]))}
						>
							<PhotoImage photoId={id} className="size-20 rounded-2xl" />
							<View
								className={twJoin(
									'absolute end-1.5 top-1.5 size-6 items-center justify-center rounded-full border-2 border-white',
									isSelected ? 'bg-accent' : 'bg-black/20',
								)}
							>
								{isSelected && <Icon icon={Check} size={14} tone="inverse" />}
							</View>
						</Touchable>
					);
				})}
			</View>
		</LabelledGroup>
	);
}
