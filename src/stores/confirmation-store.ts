import { create } from 'zustand';

export interface Confirmation {
	readonly title: string;
	readonly message: string;
	readonly confirmLabel: string;
	readonly cancelLabel?: string;
	readonly isDestructive?: boolean;
}

interface ConfirmationState {
	readonly request: (Confirmation & { readonly resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

/** Asks in a sheet, and resolves with the answer once the sheet has closed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
	useConfirmationStore.getState().request?.resolve(false);
	return new Promise((resolve) =>
		useConfirmationStore.setState({ request: { ...confirmation, resolve } }),
	);
}
