import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import { definePhotoStoreContract } from '../../test/contract/photo-store-contract';
import { openDirectoryStore } from './directory-store';

const directory = mkdtempSync(path.join(tmpdir(), 'yestern-store-'));
afterAll(() => rmSync(directory, { recursive: true }));

definePhotoStoreContract(() => openDirectoryStore(directory));
