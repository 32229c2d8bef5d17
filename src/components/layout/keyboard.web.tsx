// The browser itself resizes the page for the keyboard and scrolls the focused field into view.
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';

export function FormScrollView({ children }: { readonly children: ReactNode }) {
	return <ScrollView contentContainerClassName="grow">{children}</ScrollView>;
}

export function AboveKeyboardView({ children }: { readonly children: ReactNode }) {
	return <View className="flex-1">{children}</View>;
}
