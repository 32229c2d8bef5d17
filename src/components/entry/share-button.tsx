import Copy from 'lucide-react-native/icons/copy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { shareText } from '@/platform/text-share';
import { showErrorToast } from '@/stores/toast';
import type { Entry } from '@/types/entry';
import { replacePhotosWithCaptions } from '@common/markdown/photo-references';

import { useSendActions } from '../export/use-send-actions';
import { usePublishSheet } from '../publishing/use-publish-sheet';
import { IconButton } from '../ui/icon-button';
import { type MenuAction, MenuSheet } from '../ui/menu-sheet';
import { copyText } from './copy-text';

function listTextActions(entry: Entry): MenuAction[] {
	const getText = () => replacePhotosWithCaptions(entry.text);
	const copyAction = { title: 'Copy text', icon: Copy, onSelect: () => copyText(getText()) };
	const shareAction = {
		title: 'Share as text',
		icon: MessageSquareText,
		onSelect: () => void shareText?.(getText()).catch(showErrorToast),
	};
	return shareText ? [shareAction, copyAction] : [copyAction];
}

/** The Share button and its sheet of actions. */
export function ShareButton({ entry }: { readonly entry: Entry }) {
	const [isOpen, setIsOpen] = useState(false);
	const sendActions = useSendActions([entry.id]);
	const publishing = usePublishSheet(entry);
	const actions: MenuAction[] = [
		...publishing.menuActions,
		...listTextActions(entry),
		sendActions.email,
		sendActions.print,
		sendActions.export,
	];
	return (
		<>
			<IconButton icon={Share} label="Share" onPress={() => setIsOpen(true)} />
			<MenuSheet
				title="Share"
				actions={actions}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			/>
			{publishing.sheet}
		</>
	);
}
