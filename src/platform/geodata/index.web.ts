import gazetteerAsset from '../../../assets/geodata/gazetteer.bin';
import { fetchAsset } from './fetch-asset';

export function readGazetteerFile(): Promise<ArrayBuffer> {
	return fetchAsset(gazetteerAsset);
}
