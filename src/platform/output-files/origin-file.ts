import type { OutputAddress } from './types';

/** Creates the directory in the origin private file system if needed. */
export async function openOutputRoot(): Promise<FileSystemDirectoryHandle> {
	const root = await navigator.storage.getDirectory();
	return root.getDirectoryHandle('exports', { create: true });
}

export async function openFileHandle({
	directoryName,
	fileName,
}: OutputAddress): Promise<FileSystemFileHandle> {
	const directory = await (
		await openOutputRoot()
	).getDirectoryHandle(directoryName, { create: true });
	return directory.getFileHandle(fileName, { create: true });
}

/** The returned file is backed by the disk, so it takes no memory until it is read. */
export async function getOriginFile(address: OutputAddress): Promise<File> {
	return (await openFileHandle(address)).getFile();
}
