/** Returns the keyboard and mouse handlers that a pressable lacks. Phones need none. */
export const getInputProps: (
	role: string,
	onPress?: () => void,
	onLongPress?: () => void,
) => object = () => ({});
