import { useMutation } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { describeError } from '@/errors/user-error';
import {
	disconnectMastodon,
	type MastodonContext,
	removeConnection,
} from '@/services/mastodon/connection';
import { showErrorToast } from '@/stores/toast';

import { Button } from '../ui/button';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { RowGroup } from '../ui/row-group';

interface ConnectionDetailsProps {
	readonly context: MastodonContext;
	readonly handle: string;
}

export function ConnectionDetails({ context, handle }: ConnectionDetailsProps) {
	const { mutate, isPending, error } = useMutation({
		mutationFn: () => disconnectMastodon(context),
	});
	return (
		<>
			<RowGroup footnote="To post, open an entry and choose Share. Disconnecting ends Yestern’s access; your posts and their links stay.">
				<ListRow icon={AtSign} title={handle} description="Connected on this device" />
			</RowGroup>
			<Button variant="secondary" label="Disconnect" isBusy={isPending} onPress={mutate} />
			{error && (
				<Notice
					isError
					icon={CircleAlert}
					title="Yestern still has access"
					message={`${describeError(error)}\nYou can also remove the account here, and revoke Yestern in Mastodon’s own settings.`}
				>
					<Button
						isCompact
						variant="danger"
						label="Remove from this device"
						onPress={() => void removeConnection(context).catch(showErrorToast)}
					/>
				</Notice>
			)}
		</>
	);
}
