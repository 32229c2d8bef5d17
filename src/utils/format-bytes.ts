import { formatNumber } from './format-number';

/** In decimal units, as phones show storage: "0.4 MB", "2.1 GB". */
export function formatBytes(byteCount: number): string {
	const [unit, unitBytes] = byteCount >= 1e9 ? ['GB', 1e9] : ['MB', 1e6];
	return `${formatNumber(Math.ceil((10 * byteCount) / unitBytes) / 10)} ${unit}`;
}
