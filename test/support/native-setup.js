// Mocks of the native modules that every screen needs. A capability's own test mocks the rest.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
	__esModule: true,
	default: 'DateTimePicker',
	DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-sensors', () => ({ Pedometer: {} }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-watch-connectivity', () => ({
	watchEvents: { addListener: () => () => undefined },
	updateApplicationContext: () => undefined,
}));
jest.mock('@lodev09/react-native-true-sheet', () =>
	require('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@lodev09/react-native-true-sheet/reanimated', () => {
	const mocks = require('@lodev09/react-native-true-sheet/reanimated/mock');
	// The library's mock does not report a dismissal, which the native sheet does.
	class ReanimatedTrueSheet extends mocks.ReanimatedTrueSheet {
		dismiss = async () => this.props.onDidDismiss?.();
	}
	return { ...mocks, ReanimatedTrueSheet };
});
// Metro compiles global.css; Jest has no stylesheet to read tokens from.
jest.mock('uniwind', () => ({
	...jest.requireActual('uniwind'),
	useCSSVariable: (name) => (Array.isArray(name) ? name.map(() => '#808080') : '#808080'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const measureView = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: measureView(844),
		measureFirstChildLayout: measureView(844),
		measureItemLayout: measureView(100),
	};
});
jest.mock('expo-localization', () => ({
	...jest.requireActual('expo-localization'),
	getLocales: () => [{ languageTag: 'en-GB', temperatureUnit: 'celsius' }],
	getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

// React Native's TextInput mock lacks this documented method.
require('react-native').TextInput.prototype.setSelection = jest.fn();
require('react-native').Dimensions.set({
	window: { width: 390, height: 844, scale: 3, fontScale: 1 },
});
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
// react-query's five-minute cache timers would keep Jest from exiting.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
	clearTimeout: (timer) => clearTimeout(timer),
	setInterval: (callback, delay) => setInterval(callback, delay).unref(),
	clearInterval: (timer) => clearInterval(timer),
});
