import type { NewEntry } from '@/services/entry/entry-store';

export const LONG_WORD = 'Donaudampfschifffahrtsgesellschaftskapitänsmützenabzeichen';
export const LONG_TAG = 'thingsikeepmeaningtowritedownandforget';

const CONTENTS: readonly Omit<NewEntry, 'id' | 'date'>[] = [
	{
		text: `# ${LONG_WORD}\n\nhttps://example.com/${'timetable'.repeat(12)}\n\n- \`${LONG_WORD}\`\n\n#${LONG_TAG}`,
		tags: [LONG_WORD.toLowerCase().slice(0, 40), 'trains'],
		starred: true,
		coordinates: { lat: 53.221, lng: -4.209 },
		place: {
			placeName: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
			placeId: null,
		},
		weather: { tempC: -12, weatherCode: 'snow', weatherSource: 'manual' },
		steps: 104_250,
		activity: 'walking',
		music: {
			musicTitle: 'Symphony No. 6 in F major: Awakening of cheerful feelings on arrival',
			musicArtist: 'The Anglesey Amateur Philharmonic Orchestra',
		},
	},
	{
		text: '## صباح هادئ\n\nمشينا إلى **البحر** قبل الفطور، وكانت القوارب قد خرجت منذ الساعة 6.\n\n- خبز وزيتون\n- [x] رسالة إلى أمي\n\n> كان الضوء جميلاً.\n\n#سفر',
		place: { placeName: 'الإسكندرية', placeId: null },
		weather: { tempC: 24, weatherCode: 'clear', weatherSource: 'manual' },
	},
	{
		text: 'ירד גשם כל הבוקר, אז נשארנו בבית וקראנו את Middlemarch עד הצהריים.\n\n1. תה\n2. מרק',
		place: { placeName: 'חיפה', placeId: null },
	},
];

/** Entries that test layout: long words, tags and place names, and right-to-left text. */
export function createOverflowEntries(now: number): NewEntry[] {
	return CONTENTS.map((content, index) => ({
		...content,
		id: `0f100000-0000-4000-8000-00000000000${index}`,
		date: { createdAt: now - index * 1000, timeZone: 'Europe/London' },
	}));
}
