// Uniwind generates classes from src/ only, so dev/ uses inline styles.
import type { TextStyle } from 'react-native';

/** The dark values of LOOK.md: a watch is dark in either theme. */
export const WATCH_COLORS = {
	foreground: '#fafafa',
	inverse: '#18181b',
	muted: '#a1a1aa',
	surface: '#1a1a1d',
	control: '#28282c',
};

export const styles = {
	toggle: { position: 'absolute', start: 8, bottom: 132 },
	panel: { position: 'absolute', bottom: 184, width: 208, gap: 8 },
	switchRow: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: 4 },
	switchLabel: { flex: 1 },
	// With the panel's width, the size of a 46 mm watch's display in points.
	display: {
		height: 248,
		overflow: 'hidden',
		borderRadius: 40,
		borderWidth: 2,
		borderColor: '#52525b',
		backgroundColor: 'black',
	},
	header: { paddingHorizontal: 18, paddingTop: 16, paddingBottom: 4 },
	titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	list: { gap: 6, paddingHorizontal: 10, paddingTop: 4, paddingBottom: 24 },
	button: {
		minHeight: 40,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 8,
		borderRadius: 16,
		paddingHorizontal: 12,
		paddingVertical: 8,
	},
	card: { gap: 4, borderRadius: 16, padding: 12, backgroundColor: WATCH_COLORS.surface },
	title: { color: WATCH_COLORS.foreground },
	cardTitle: { color: WATCH_COLORS.foreground, fontSize: 16, lineHeight: 20 },
	text: { flexShrink: 1, color: WATCH_COLORS.foreground, fontSize: 14, lineHeight: 20 },
	caption: { color: WATCH_COLORS.muted },
	input: { height: 112, fontFamily: 'GoogleSansFlex-Regular' },
} satisfies Record<string, TextStyle>;
