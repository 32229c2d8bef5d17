const LIBRARY_PROBE_PREFIX = '.opfs-sahpool-sync-check-';
const PERMANENT_PROBE_NAME = '.yestern-probe';

/**
 * At each start sqlite-wasm creates and removes a file to probe the OPFS API, and has no option to
 * skip that. A full quota refuses any new file, so the journal could not even be read. This gives
 * the probe one permanent empty file. It affects only the calling worker.
 */
export function reuseProbeFile(): void {
	const { prototype } = FileSystemDirectoryHandle;
	const { getFileHandle, removeEntry } = prototype;
	prototype.getFileHandle = function (name, options) {
		const isProbe = name.startsWith(LIBRARY_PROBE_PREFIX);
		return getFileHandle.call(this, isProbe ? PERMANENT_PROBE_NAME : name, options);
	};
	prototype.removeEntry = async function (name, options) {
		if (!name.startsWith(LIBRARY_PROBE_PREFIX)) await removeEntry.call(this, name, options);
	};
}
