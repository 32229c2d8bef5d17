let openDialogCount = 0;

/**
 * Runs `showDialog`, which presents system UI: a picker, the camera, a share sheet, or a print, mail,
 * permission or biometric dialog. Android reports these as leaving the app, which would otherwise
 * trip a lock timeout of 0.
 */
export async function runSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result> {
	openDialogCount += 1;
	try {
		return await showDialog();
	} finally {
		openDialogCount -= 1;
	}
}

export function isSystemDialogOpen(): boolean {
	return openDialogCount > 0;
}
