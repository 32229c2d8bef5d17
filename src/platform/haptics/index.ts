import {
	ImpactFeedbackStyle,
	impactAsync,
	notificationAsync,
	NotificationFeedbackType,
	selectionAsync,
} from 'expo-haptics';

const EFFECTS = {
	selection: selectionAsync,
	impact: () => impactAsync(ImpactFeedbackStyle.Light),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
	void EFFECTS[effect]();
}
