declare const bundle: {
	journal: { entries: { idx: number }[] };
	migrations: Record<string, string>;
};
export default bundle;
