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
import { WatchCaption } from './watch-parts';
import { WATCH_VIEWS, type WatchRoute } from './watch-screens';
import { styles, WATCH_COLORS } from './watch-styles';

const FAULT_SWITCHES = [
	{ name: 'isPhoneUnreachable', label: 'Phone unreachable' },
	{ name: 'isCameraRollEmpty', label: 'No photos' },
	{ name: 'isPhotoAccessDenied', label: 'Photo access refused' },
] as const;

function WatchDisplay() {
	const [route, setRoute] = useState<WatchRoute>('Home');
	const { notice } = useStore(fakeWatch.store);
	const today = useToday();
	const RouteView = WATCH_VIEWS[route];
	const isHome = route === 'Home';
	return (
		<View style={styles.display}>
			<View style={styles.header}>
				<View style={styles.titleRow}>
					{!isHome && (
						<Touchable aria-label="Back" hitSlop={12} onPress={() => setRoute('Home')}>
							<ChevronLeft aria-hidden size={24} color={WATCH_COLORS.foreground} />
						</Touchable>
					)}
					<Text variant="subheading" style={styles.title}>
						{isHome ? formatLocalDay(today, 'monthDay') : route}
					</Text>
				</View>
				<View role="status">
					{isHome && notice && <WatchCaption>{notice}</WatchCaption>}
				</View>
			</View>
			<ScrollView key={route} tabIndex={0} showsVerticalScrollIndicator={false}>
				<View style={styles.list}>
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
				variant="filled"
				icon={Watch}
				size={16}
				tone="muted"
				label="Watch panel"
				aria-expanded={panel.isOpen}
				style={styles.toggle}
				onPress={() => usePanelStore.setState({ isOpen: !panel.isOpen })}
			/>
			{panel.isOpen && (
				<View
					testID="watch-panel"
					style={[styles.panel, isWide ? { end: 24 } : { start: 8 }]}
				>
					<WatchDisplay />
					<Card>
						{FAULT_SWITCHES.map(({ name, label }) => (
							<Touchable
								key={name}
								role="switch"
								aria-label={label}
								aria-checked={panel[name]}
								style={styles.switchRow}
								onPress={() => usePanelStore.setState({ [name]: !panel[name] })}
							>
								<Text variant="caption" style={styles.switchLabel}>
									{label}
								</Text>
								<SwitchIndicator isOn={panel[name]} />
							</Touchable>
						))}
					</Card>
				</View>
			)}
		</>
	);
}
