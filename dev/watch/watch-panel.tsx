import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchIndicator } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsWideLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import { formatLocalDay } from '@/utils/format-date';

import { fakeWatch, usePanelStore } from './watch-environment';
import { WATCH_FOREGROUND, WatchCaption } from './watch-parts';
import { WATCH_VIEWS, type WatchRoute } from './watch-screens';

const FAULT_SWITCHES = [
	{ name: 'isPhoneUnreachable', label: 'Phone unreachable' },
	{ name: 'isCameraRollEmpty', label: 'No photos' },
	{ name: 'isPhotoAccessDenied', label: 'Photo access refused' },
] as const;

/** The size of a 46 mm watch's display, in points. */
function WatchDisplay() {
	const [route, setRoute] = useState<WatchRoute>('Home');
	const { notice } = useStore(fakeWatch.store);
	const today = useToday();
	const RouteView = WATCH_VIEWS[route];
	const isHome = route === 'Home';
	return (
		<View className="h-[248px] overflow-hidden rounded-[40px] border-2 border-[#52525b] bg-black shadow-overlay">
			<View className="flex-row items-center gap-1 px-4 pt-4 pb-1">
				{!isHome && (
					<Touchable aria-label="Back" hitSlop={12} onPress={() => setRoute('Home')}>
						<ChevronLeft aria-hidden size={24} color={WATCH_FOREGROUND} />
					</Touchable>
				)}
				<Text variant="subheading" className="text-[#fafafa]">
					{isHome ? formatLocalDay(today, 'monthDay') : route}
				</Text>
			</View>
			{isHome && notice && (
				<View role="status" className="px-4 pb-1">
					<WatchCaption>{notice}</WatchCaption>
				</View>
			)}
			<ScrollView key={route} tabIndex={0} showsVerticalScrollIndicator={false}>
				<View className="gap-1.5 px-2.5 pt-1 pb-6">
					<RouteView onNavigate={setRoute} />
				</View>
			</ScrollView>
		</View>
	);
}

export function WatchPanel() {
	const panel = usePanelStore();
	const isWide = useIsWideLayout();
	return (
		<>
			<IconButton
				icon={Watch}
				size={16}
				tone="muted"
				label="Watch panel"
				aria-expanded={panel.isOpen}
				className="absolute start-2 bottom-safe-offset-14"
				onPress={() => usePanelStore.setState({ isOpen: !panel.isOpen })}
			/>
			{panel.isOpen && (
				<View
					testID="watch-panel"
					className={`absolute bottom-safe-offset-28 w-[208px] gap-2 ${isWide ? 'end-6' : 'start-2'}`}
				>
					<WatchDisplay />
					<Card className="px-3 py-1 shadow-overlay">
						{FAULT_SWITCHES.map(({ name, label }) => (
							<Touchable
								key={name}
								role="switch"
								aria-label={label}
								aria-checked={panel[name]}
								className="min-h-10 flex-row items-center justify-between"
								onPress={() => usePanelStore.setState({ [name]: !panel[name] })}
							>
								<Text variant="caption">{label}</Text>
								<SwitchIndicator isOn={panel[name]} />
							</Touchable>
						))}
					</Card>
				</View>
			)}
		</>
	);
}
