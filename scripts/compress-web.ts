import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const WEB_DIRECTORY = path.join(__dirname, '../dist/web');
const COMPRESSIBLE_FILE_PATTERN = /\.(bin|css|html|m?js|json|svg|ttf|txt|wasm|webmanifest)$/;
/** The two higher levels are much slower for a small gain. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes the .br and .gz siblings that the server sends in place of `filePath`. */
async function compressFile(filePath: string): Promise<void> {
	const content = await readFile(filePath);
	await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
	await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function compressWebBuild(): Promise<void> {
	const relativePaths = await readdir(WEB_DIRECTORY, { recursive: true });
	await Promise.all(
		relativePaths
			.filter((relativePath) => COMPRESSIBLE_FILE_PATTERN.test(relativePath))
			.map((relativePath) => compressFile(path.join(WEB_DIRECTORY, relativePath))),
	);
}

void compressWebBuild();
