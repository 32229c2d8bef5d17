import { createTestImage } from './photos';

export function formatDayOneJson(entries: readonly unknown[]): string {
	return JSON.stringify({ metadata: { version: '1.0' }, entries }, null, 1);
}

export function createDayOneEntries(entryCount: number) {
	return Array.from({ length: entryCount }, (_value, index) => ({
		uuid: index.toString(16).padStart(32, '0'),
		creationDate: new Date(Date.UTC(2020, 0, 1 + index, 9)).toISOString(),
		timeZone: 'Europe/Lisbon',
		text: `Day ${index + 1}`,
	}));
}

/** Three entries: one with all context and two photos, one with a video and a lost photo, one from 1951. */
export async function createDayOneExport() {
	return {
		'Journal.json': formatDayOneJson([
			{
				uuid: 'A1'.repeat(16),
				creationDate: '2025-11-19T20:00:00Z',
				timeZone: 'Asia/Shanghai',
				text: 'The Bund before dawn\\.\n\n![](dayone-moment://RIVER)\n\nThen a café\\!\n\n![](dayone-moment://CAFE)',
				starred: true,
				tags: ['Road Trip', 'Café'],
				location: {
					latitude: 31.24,
					longitude: 121.49,
					placeName: 'The Bund',
					localityName: 'Shanghai',
					country: 'China',
				},
				weather: { temperatureCelsius: 9.5, conditionsDescription: 'Mostly Cloudy' },
				userActivity: { activityName: 'Biking', stepCount: 4200 },
				music: { track: 'So What', artist: 'Miles Davis' },
				photos: [
					{ identifier: 'CAFE', md5: 'bbb', type: 'png', orderInEntry: 1 },
					{ identifier: 'RIVER', md5: 'aaa', type: 'jpeg', orderInEntry: 0 },
				],
			},
			{
				uuid: 'B2'.repeat(16),
				creationDate: '2024-06-01T10:00:00Z',
				timeZone: 'Europe/Lisbon',
				text: 'Sardines\n\n![](dayone-moment://LOST)\n\n![](dayone-moment:/video/CLIP)\n\nand fireworks',
				photos: [{ identifier: 'LOST', md5: 'ccc' }],
				videos: [{ identifier: 'CLIP', md5: 'ddd', type: 'mp4' }],
			},
			{
				uuid: 'C3'.repeat(16),
				creationDate: '1951-10-17T10:18:42Z',
				timeZone: 'Europe/London',
				text: 'From a letter',
			},
		]),
		'photos/aaa.jpeg': await createTestImage(),
		'photos/bbb.png': await createTestImage({ format: 'png', width: 60 }),
		'videos/ddd.mp4': new Uint8Array(8),
	};
}
