import { TrueSheet } from '@lodev09/react-native-true-sheet';

/** On iOS, a sheet that unmounts while it is presented stays on screen as a snapshot. */
export function dismissNativeSheets(): void {
	void TrueSheet.dismissAll(false);
}
