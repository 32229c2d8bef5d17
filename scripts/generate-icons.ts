// Renders the app icon, the splash marks and the favicon from assets/mark.svg.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const DARK = '#18181b';
const LIGHT = '#fafafa';
const MARK = readFileSync('assets/mark.svg', 'utf8');

const ICONS = [
	{ path: 'assets/icon.png', size: 1024, color: LIGHT, background: DARK, radius: 0, scale: 1 },
	{
		path: 'assets/favicon.png',
		size: 96,
		color: LIGHT,
		background: DARK,
		radius: 230,
		scale: 1.15,
	},
	// Scaled to fit the safe zone of Android's adaptive icons.
	{
		path: 'assets/mark-light.png',
		size: 1024,
		color: LIGHT,
		background: 'none',
		radius: 0,
		scale: 0.72,
	},
	{
		path: 'assets/mark-dark.png',
		size: 1024,
		color: DARK,
		background: 'none',
		radius: 0,
		scale: 0.72,
	},
];

for (const { path, size, color, background, radius, scale } of ICONS) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" color="${color}">
		<rect width="1024" height="1024" rx="${radius}" fill="${background}"/>
		<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${MARK}</g>
	</svg>`;
	void sharp(Buffer.from(svg)).resize(size).png().toFile(path);
}
