/** Android's share and print calls resolve before their dialog has appeared. */
const MIN_DIALOG_DURATION_MS = 1000;

let openDialogCount = 0;
let lastStartTime = -Infinity;

/**
 * Runs `showDialog`, which presents system UI: a picker, the camera, a share sheet, or a print, mail,
 * permission or biometric dialog. Android reports these as leaving the app, which would otherwise
 * trip a lock timeout of 0.
 */
export async function runSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result> {
	openDialogCount += 1;
	lastStartTime = performance.now();
	try {
		return await showDialog();
	} finally {
		openDialogCount -= 1;
	}
}

export function isSystemDialogOpen(): boolean {
	return openDialogCount > 0 || performance.now() - lastStartTime < MIN_DIALOG_DURATION_MS;
}
