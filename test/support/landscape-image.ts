import sharp, { type Exif } from 'sharp';

import type { ImageBytes, ImageSize } from '@/types/photo';

/** Draws hills at sunset. The grain gives the JPEG about the size and decoding cost of a camera's. */
export async function createLandscapeImage(
	hue: number,
	{ width, height }: ImageSize,
	exif: Exif = {},
): Promise<ImageBytes> {
	const hills = [0, 1, 2].map((index) => {
		const top = 55 + index * 13;
		const rise = ((hue + index * 17) % 24) - 12;
		return `<path d="M0 ${top} Q25 ${top - rise} 50 ${top} T100 ${top} V100 H0Z" fill="hsl(${hue + 20},30%,${45 - index * 13}%)"/>`;
	});
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
		<linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="hsl(${hue},55%,58%)"/><stop offset="1" stop-color="#ffd9a8"/></linearGradient>
		<rect width="100" height="100" fill="url(#sky)"/><circle cx="${30 + (hue % 40)}" cy="44" r="7" fill="#fff4dc"/>${hills.join('')}</svg>`;
	const noise = { type: 'gaussian', mean: 128, sigma: 8 } as const;
	const grain = { width, height, channels: 3, background: 'grey', noise } as const;
	const image = sharp(Buffer.from(svg)).composite([
		{ input: { create: grain }, blend: 'overlay' },
	]);
	return new Uint8Array(await image.withExif(exif).jpeg({ quality: 93 }).toBuffer());
}
