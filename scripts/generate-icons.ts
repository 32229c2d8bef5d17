// Renders the app icon, the splash marks and the favicon from assets/mark.svg.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const DARK = '#18181b';
const LIGHT = '#fafafa';
const MARK = readFileSync('assets/mark.svg', 'utf8');

const SQUARE = { color: LIGHT, background: DARK, radius: 0, scale: 1 };
const ROUNDED = { ...SQUARE, radius: 230 };
/** Scaled to fit the safe zone of Android's adaptive icons. */
const BARE = { ...SQUARE, background: 'none', scale: 0.72 };

const ICONS = [
	{ ...SQUARE, path: 'assets/icon.png', size: 1024 },
	{ ...ROUNDED, path: 'assets/favicon.png', size: 96, scale: 1.15 },
	{ ...BARE, path: 'assets/mark-light.png', size: 1024 },
	{ ...BARE, path: 'assets/mark-dark.png', size: 1024, color: DARK },
	{ ...ROUNDED, path: 'public/icons/192.png', size: 192 },
	{ ...ROUNDED, path: 'public/icons/512.png', size: 512 },
	{ ...SQUARE, path: 'public/icons/maskable.png', size: 512 },
];

for (const { path, size, color, background, radius, scale } of ICONS) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" color="${color}">
		<rect width="1024" height="1024" rx="${radius}" fill="${background}"/>
		<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${MARK}</g>
	</svg>`;
	void sharp(Buffer.from(svg)).resize(size).png().toFile(path);
}
