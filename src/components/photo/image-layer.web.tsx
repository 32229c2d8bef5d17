export function ImageLayer({ uri }: { readonly uri: string }) {
	return (
		<img
			alt=""
			src={uri}
			decoding="async"
			draggable={false}
			className="absolute inset-0 size-full object-cover select-none"
		/>
	);
}
