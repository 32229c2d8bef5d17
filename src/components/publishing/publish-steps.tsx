import { router } from 'expo-router';
import { useState } from 'react';

import { isPageOutdated } from '@/services/publishing/page-content';
import type { KnownPage } from '@/services/publishing/sharing-values';
import {
	type AccountState,
	isKeySettled,
	isSignedIn,
	useAccountStore,
} from '@/stores/account-store';
import type { Entry } from '@/types/entry';

import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { PageLinkCard } from './page-link-card';
import { PublishForm } from './publish-form';
import { UnpublishButton } from './unpublish-button';

const REQUIREMENTS = {
	account: {
		message:
			'A page needs a server, so that people can read it while this device is off. Sign in to publish on yours.',
		label: 'Sign in',
		href: '/sign-in',
	},
	sync: {
		message:
			'Publishing needs sync, so that deleting the entry on any device also takes its page down.',
		label: 'Open account settings',
		href: '/settings/account',
	},
	key: {
		message:
			'Publishing needs sync, which is waiting for you to finish with encryption on this device.',
		label: 'Open encryption settings',
		href: '/settings/encryption',
	},
} as const;

function findUnmetRequirement(state: AccountState) {
	if (!isSignedIn(state)) return REQUIREMENTS.account;
	if (state.syncMode === 'off') return REQUIREMENTS.sync;
	return isKeySettled(state) ? null : REQUIREMENTS.key;
}

interface PublishStepsProps {
	readonly entry: Entry;
	readonly page: KnownPage | undefined;
	readonly onClose: () => void;
}

/** The content of the publish sheet: what is needed first, the preview, or the page's link. */
export function PublishSteps({ entry, page, onClose }: PublishStepsProps) {
	const requirement = useAccountStore(findUnmetRequirement);
	const [isUpdating, setIsUpdating] = useState(
		() => !requirement && page && !page.removal && isPageOutdated(entry, page),
	);
	const [isRemoved, setIsRemoved] = useState(false);
	const finishRemoval = () => {
		setIsRemoved(true);
		onClose();
	};
	const unpublishButton = page && <UnpublishButton page={page} onRemoved={finishRemoval} />;

	// Keeps the preview from appearing while the sheet closes.
	if (isRemoved) return null;
	if (page && !isUpdating) {
		return (
			<>
				<PageLinkCard url={page.url} />
				{!page.removal && (
					<Button
						label="Change what it shows"
						variant="secondary"
						onPress={() => setIsUpdating(true)}
					/>
				)}
				{unpublishButton}
			</>
		);
	}
	if (requirement) {
		const openRequirement = () => {
			onClose();
			router.navigate(requirement.href);
		};
		return (
			<>
				<Text tone="muted" className="px-1">
					{requirement.message}
				</Text>
				<Button label={requirement.label} onPress={openRequirement} />
			</>
		);
	}
	return (
		<>
			<PublishForm entry={entry} page={page} onPublished={() => setIsUpdating(false)} />
			{unpublishButton}
		</>
	);
}
