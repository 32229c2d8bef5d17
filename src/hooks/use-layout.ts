import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 900;

/** True for the tablet and desktop layout: a side rail and two panes. */
export function useIsWideLayout(): boolean {
	return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
