import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUniwind } from 'uniwind';

import { PaletteProvider } from '../ui/palette';
import { KeyboardProvider } from './keyboard';

const HEROUI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** What the UI kit needs around it. */
export function InterfaceProviders({ children }: { readonly children: ReactNode }) {
	const { theme } = useUniwind();
	return (
		<KeyboardProvider>
			<HeroUINativeProviderRaw config={HEROUI_CONFIG}>
				<PaletteProvider>
					<StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
					<View className="flex-1 bg-background">{children}</View>
				</PaletteProvider>
			</HeroUINativeProviderRaw>
		</KeyboardProvider>
	);
}
