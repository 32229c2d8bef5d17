import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { navigateFromRoot } from '@/hooks/use-entry-navigation';
import { useOnThisDay } from '@/hooks/use-looking-back';
import { useToday } from '@/hooks/use-today';
import { formatNumber } from '@/utils/format-number';

import { PhotoImage } from '../photo/photo-image';
import { describePhotos } from '../photo/row-thumbnail';
import { CARD_CLASS_NAME } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { describeYearsAgo } from './anniversary-label';

/** Heads the Timeline when earlier years have entries for today. */
export function OnThisDayCard() {
	const today = useToday();
	const query = useOnThisDay(today, today);
	const [entry, ...otherEntries] = query.data ?? [];
	if (!entry) return null;
	const photoId = query.data?.find(({ coverPhotoId }) => coverPhotoId)?.coverPhotoId;
	const remainder = query.window?.hasOlder ? 'many' : formatNumber(otherEntries.length);
	return (
		<Touchable
			testID="on-this-day-card"
			className={twJoin(CARD_CLASS_NAME, 'mx-4 mb-2 flex-row items-center gap-3')}
			onPress={() => navigateFromRoot('/on-this-day')}
		>
			<View className="flex-1 gap-1">
				<Text variant="label">On this day</Text>
				<Text variant="subheading">
					{describeYearsAgo(entry.localDay, today)}
					{otherEntries.length > 0 && `, and ${remainder} more`}
				</Text>
				<Text variant="detail" numberOfLines={1}>
					{entry.preview || describePhotos(entry)}
				</Text>
			</View>
			{photoId ? (
				<PhotoImage photoId={photoId} className="size-[72px] rounded-2xl" />
			) : (
				<Icon icon={ChevronRight} size={18} tone="muted" />
			)}
		</Touchable>
	);
}
