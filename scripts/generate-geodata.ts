// Writes the gazetteer and the world atlas, which the app loads as assets, from their npm packages.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeAtlas } from './geodata/atlas-file';
import { encodeGazetteer } from './geodata/gazetteer-file';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/geodata');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'gazetteer.bin'), encodeGazetteer());
writeFileSync(path.join(OUTPUT_DIRECTORY, 'atlas.bin'), encodeAtlas());
