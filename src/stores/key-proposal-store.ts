import { create } from 'zustand';

import type { KeyProposal } from '@/services/encryption/key-setup';

interface KeyProposals {
	readonly newKey: KeyProposal | null;
	readonly newCode: KeyProposal | null;
}

/** Outlives the screen, because leaving the app to save the code can lock the journal. */
export const useKeyProposalStore = create<KeyProposals>(() => ({ newKey: null, newCode: null }));

export function clearKeyProposals(): void {
	useKeyProposalStore.setState(useKeyProposalStore.getInitialState());
}
