import { navigateFromRoot } from '@/hooks/use-entry-navigation';

import { Chip, ChipStrip } from '../ui/chip';

const VIEWS = [
	{ href: '/on-this-day', label: 'On This Day' },
	{ href: '/photos', label: 'Photos' },
	{ href: '/tags', label: 'Tags' },
	{ href: '/trash', label: 'Trash' },
] as const;

/** Leads from the Timeline to the views that have no tab. */
export function ViewLinks() {
	return (
		<ChipStrip>
			{VIEWS.map(({ href, label }) => (
				<Chip
					key={href}
					aria-label={`Open ${label}`}
					label={label}
					onPress={() => navigateFromRoot(href)}
				/>
			))}
		</ChipStrip>
	);
}
