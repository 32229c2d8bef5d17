import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetAsBase64(assetId: number): Promise<string> {
	const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
	return new File(localUri ?? uri).base64();
}
