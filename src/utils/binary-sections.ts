// A container for typed arrays: each section is its byte length (uint32, little-endian), then its bytes.
const LENGTH_BYTES = 4;

export function packSections(sections: readonly ArrayBufferView[]): Uint8Array {
	const bytes = new Uint8Array(
		sections.reduce((total, { byteLength }) => total + LENGTH_BYTES + byteLength, 0),
	);
	let offset = 0;
	for (const { buffer, byteOffset, byteLength } of sections) {
		new DataView(bytes.buffer).setUint32(offset, byteLength, true);
		bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset + LENGTH_BYTES);
		offset += LENGTH_BYTES + byteLength;
	}
	return bytes;
}

/** Returns a function that copies out the next section on each call. */
export function createSectionReader(buffer: ArrayBuffer): () => ArrayBuffer {
	let end = 0;
	return () => {
		const start = end + LENGTH_BYTES;
		end = start + new DataView(buffer).getUint32(end, true);
		if (end > buffer.byteLength)
			throw new RangeError(`Section ends at byte ${end} of ${buffer.byteLength}`);
		return buffer.slice(start, end);
	};
}
