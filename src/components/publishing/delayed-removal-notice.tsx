import Globe from 'lucide-react-native/icons/globe';

import { useDeviceValue } from '@/hooks/use-device-value';
import { KNOWN_PAGES } from '@/services/publishing/sharing-values';
import { isSignedIn, useAccountStore } from '@/stores/account-store';

import { Notice } from '../ui/notice';

interface DelayedRemovalNoticeProps {
	/** Limits the notice to this entry's page. */
	readonly entryId?: string;
	readonly className?: string;
}

/** Says that pages which the writer removed are still up. */
export function DelayedRemovalNotice({ entryId, className }: DelayedRemovalNoticeProps) {
	const [pages = []] = useDeviceValue(KNOWN_PAGES);
	const condition = useAccountStore(isSignedIn)
		? 'this device reaches your server'
		: 'you sign in';
	const pageCount = pages.filter(
		(page) => page.removal === 'delayed' && (!entryId || page.entryId === entryId),
	).length;
	if (pageCount === 0) return null;
	return (
		<Notice
			isError
			icon={Globe}
			className={className}
			title={
				pageCount === 1
					? 'Your published page is still up'
					: `${pageCount} published pages are still up`
			}
			message={`${pageCount === 1 ? 'It comes' : 'They come'} down as soon as ${condition} again.`}
		/>
	);
}
