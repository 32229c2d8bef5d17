import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { useDeviceValue } from '@/hooks/use-device-value';
import { useEntryFont } from '@/hooks/use-entry-font';
import { useOpenJournal } from '@/hooks/use-runtime';
import { ENTRY_FONTS } from '@/platform/fonts';
import { saveTypography, THEME, type Typography } from '@/services/preferences';
import { usePreferenceStore } from '@/stores/preference-store';
import { showErrorToast } from '@/stores/toast';
import { FONT_FAMILIES, MAX_FONT_SIZE, MIN_FONT_SIZE } from '@common/typography';

import { Page } from '../layout/page';
import { Card } from '../ui/card';
import { ChoiceChips } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { ListRow, RadioRow } from '../ui/list-row';
import { LabelledGroup, RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';

const FONT_OPTIONS = FONT_FAMILIES.map((value) => ({ value, label: ENTRY_FONTS[value].label }));
const THEME_OPTIONS = [
	{ value: 'system', title: 'Match this device', icon: Smartphone },
	{ value: 'light', title: 'Light', icon: Sun },
	{ value: 'dark', title: 'Dark', icon: Moon },
] as const;

export function AppearancePage() {
	const journal = useOpenJournal();
	const { fontFamily, fontSize } = usePreferenceStore();
	const [theme, setTheme] = useDeviceValue(THEME);
	const { bodyStyle } = useEntryFont();
	const changeTypography = (values: Partial<Typography>) =>
		void saveTypography(journal, values).catch(showErrorToast);

	return (
		<Page title="Appearance">
			<LabelledGroup label="Font">
				<ChoiceChips
					label="Font"
					options={FONT_OPTIONS}
					value={fontFamily}
					onChange={(value) => changeTypography({ fontFamily: value })}
				/>
				<RowGroup>
					<ListRow
						icon={ALargeSmall}
						title="Size"
						trailing={
							<View className="flex-row items-center gap-1">
								<IconButton
									variant="filled"
									icon={Minus}
									label="Smaller text"
									disabled={fontSize <= MIN_FONT_SIZE}
									onPress={() => changeTypography({ fontSize: fontSize - 1 })}
								/>
								<Text
									variant="strong"
									aria-live="polite"
									className="min-w-9 text-center"
								>
									{fontSize}
								</Text>
								<IconButton
									variant="filled"
									icon={Plus}
									label="Larger text"
									disabled={fontSize >= MAX_FONT_SIZE}
									onPress={() => changeTypography({ fontSize: fontSize + 1 })}
								/>
							</View>
						}
					/>
				</RowGroup>
				<Card className="p-5">
					<Text testID="font-sample" variant="entry" style={bodyStyle}>
						The rain stopped around four, so we took the long way home. I want to keep
						how the street smelled.
					</Text>
				</Card>
			</LabelledGroup>
			<RowGroup label="Theme">
				{THEME_OPTIONS.map(({ value, ...option }) => (
					<RadioRow
						key={value}
						isSelected={theme === value}
						onPress={() => setTheme(value)}
						{...option}
					/>
				))}
			</RowGroup>
		</Page>
	);
}
