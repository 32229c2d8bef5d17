import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';

export async function readAssetAsBase64(assetId: number): Promise<string> {
	const response = await fetch(Asset.fromModule(assetId).uri);
	if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
	return toBase64(new Uint8Array(await response.arrayBuffer()));
}
