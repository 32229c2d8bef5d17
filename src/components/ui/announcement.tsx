import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears or changes. Phones, unlike browsers, do not read out an alert. */
export function Announcement({ message }: { readonly message: string }) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
	return null;
}
