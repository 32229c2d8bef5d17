import { parse, v5 } from 'uuid';

const NAMESPACE = parse('7c1f0a52-93d4-4b6e-8a37-5e20c9d4f1b8');

/** The same `parts` give the same UUID on every device, which makes an import idempotent. */
export function deriveId(...parts: readonly string[]): string {
	return v5(new TextEncoder().encode(JSON.stringify(parts)), NAMESPACE);
}
