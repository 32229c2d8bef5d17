import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readGazetteerFile(): Promise<ArrayBuffer> {
	const { default: assetId } = await import('../../../assets/geodata/gazetteer.bin');
	const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
	return new File(localUri ?? uri).arrayBuffer();
}
