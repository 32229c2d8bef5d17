import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';

import { describeError } from '@/errors/user-error';
import { useDeviceRevocation, useDevicesQuery } from '@/hooks/use-account';
import { requestConfirmation } from '@/stores/confirmation-store';
import { formatInstant } from '@/utils/format-date';
import type { Device } from '@common/api/account';

import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { Spinner } from '../ui/spinner';

export function DeviceList() {
	const devices = useDevicesQuery();
	const queryClient = useQueryClient();
	const revocation = useDeviceRevocation();
	const confirmRevocation = async ({ id, name }: Device) => {
		const isConfirmed = await requestConfirmation({
			title: 'Remove this device?',
			message: `${name} stops syncing until you sign in there again. Entries that it already holds stay on it.`,
			confirmLabel: 'Remove',
			isDestructive: true,
		});
		if (isConfirmed) revocation.mutate(id);
	};

	return (
		<RowGroup label="Devices">
			{devices.isPending && <ListRow title="Loading…" trailing={<Spinner />} />}
			{devices.isError && (
				<ListRow
					icon={CloudOff}
					title="Try again"
					description={describeError(devices.error)}
					trailing={null}
					onPress={() => void queryClient.refetchQueries({ queryKey: ['account'] })}
				/>
			)}
			{devices.data?.map((device) => (
				<ListRow
					key={device.id}
					testID="device-row"
					icon={device.name.startsWith('Browser') ? Monitor : Smartphone}
					title={device.name}
					description={
						device.isCurrent
							? 'This device'
							: `Last seen ${formatInstant(device.lastSeenAt, 'dateTime')}`
					}
					trailing={
						!device.isCurrent && (
							<IconButton
								icon={X}
								size={18}
								tone="muted"
								label={`Remove ${device.name}`}
								onPress={() => void confirmRevocation(device)}
							/>
						)
					}
				/>
			))}
		</RowGroup>
	);
}
