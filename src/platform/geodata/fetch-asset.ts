import { Asset } from 'expo-asset';

/** Downloads a file of the web build. */
export async function fetchAsset(assetId: number): Promise<ArrayBuffer> {
	const { uri } = Asset.fromModule(assetId);
	const response = await fetch(uri);
	if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
	return response.arrayBuffer();
}
