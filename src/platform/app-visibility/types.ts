/** `behindDialog` is hidden by system UI that the app opened itself, such as a picker. */
export type Visibility = 'visible' | 'hidden' | 'behindDialog';

export interface AppVisibility {
	getVisibility(): Visibility;
	/** Keeps the app's content out of the system's app switcher. */
	setSwitcherProtection(isProtected: boolean): Promise<void>;
}
