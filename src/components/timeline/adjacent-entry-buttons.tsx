import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useAdjacentEntries } from '@/hooks/use-looking-back';

import { IconButton } from '../ui/icon-button';

/** The page mounts anew for each entry, so the pressed button is noted here to regain the focus. */
const pressedLabels = new Set<string>();

interface StepButtonProps {
	readonly label: string;
	readonly icon: LucideIcon;
	readonly targetId: string | null | undefined;
}

function StepButton({ label, icon, targetId }: StepButtonProps) {
	const buttonRef = useRef<View>(null);
	useEffect(() => {
		if (targetId !== undefined && pressedLabels.delete(label)) buttonRef.current?.focus();
	}, [label, targetId]);
	const showTarget = () => {
		pressedLabels.add(label);
		router.setParams({ id: targetId });
	};
	return (
		<IconButton
			ref={buttonRef}
			label={label}
			icon={icon}
			disabled={!targetId}
			onPress={showTarget}
		/>
	);
}

/** Steps the entry page down and up the Timeline, without adding to the navigation history. */
export function AdjacentEntryButtons({ entryId }: { readonly entryId: string }) {
	const adjacent = useAdjacentEntries(entryId);
	return (
		<>
			<StepButton label="Previous entry" icon={ChevronDown} targetId={adjacent?.olderId} />
			<StepButton label="Next entry" icon={ChevronUp} targetId={adjacent?.newerId} />
		</>
	);
}
