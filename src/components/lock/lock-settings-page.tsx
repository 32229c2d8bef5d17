import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { useBiometricKind, useLock } from '@/hooks/use-lock';
import { useAdapters } from '@/hooks/use-runtime';
import { LOCK_TIMEOUTS_SEC, type LockSettings } from '@/services/lock/lock-settings';
import { useLockStore } from '@/stores/lock-store';
import { showErrorToast } from '@/stores/toast';

import { Page } from '../layout/page';
import { Button } from '../ui/button';
import { ListRow, RadioRow, SwitchRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { BIOMETRIC_LABELS } from './biometric-labels';
import { type PasscodeAction, PasscodeSheet } from './passcode-sheet';
import { TIMEOUT_LABELS } from './timeout-labels';

const BROWSER_NOTE =
	process.env.EXPO_OS === 'web'
		? 'In a browser the passcode hides your journal but does not encrypt it.'
		: undefined;

interface LockOptionsProps {
	readonly settings: LockSettings;
	readonly onAction: (action: PasscodeAction) => void;
}

function LockOptions({ settings, onAction }: LockOptionsProps) {
	const lock = useLock();
	const { biometrics } = useAdapters();
	const biometricKind = useBiometricKind();
	const setUsesBiometrics = async (usesBiometrics: boolean) => {
		if (usesBiometrics && !(await biometrics?.authenticateUser())) return;
		await lock.saveSettings({ ...settings, usesBiometrics });
	};

	return (
		<>
			<Button icon={Lock} label="Lock now" onPress={lock.lockNow} />
			<RowGroup label="Lock when I leave">
				{LOCK_TIMEOUTS_SEC.map((timeoutSec) => (
					<RadioRow
						key={timeoutSec}
						title={TIMEOUT_LABELS[timeoutSec]}
						isSelected={settings.timeoutSec === timeoutSec}
						onPress={() =>
							lock.saveSettings({ ...settings, timeoutSec }).catch(showErrorToast)
						}
					/>
				))}
			</RowGroup>
			<RowGroup label="Unlocking" footnote={BROWSER_NOTE}>
				{biometricKind && (
					<SwitchRow
						icon={BIOMETRIC_LABELS[biometricKind].icon}
						title={BIOMETRIC_LABELS[biometricKind].label}
						description="Works for anyone enrolled on this device"
						isOn={settings.usesBiometrics}
						onChange={(isOn) => setUsesBiometrics(isOn).catch(showErrorToast)}
					/>
				)}
				<ListRow
					icon={KeyRound}
					title="Change passcode"
					onPress={() => onAction('change')}
				/>
				<ListRow
					icon={LockOpen}
					title="Turn off passcode"
					onPress={() => onAction('remove')}
				/>
			</RowGroup>
		</>
	);
}

export function LockSettingsPage() {
	const settings = useLockStore((state) => state.settings);
	const [action, setAction] = useState<PasscodeAction>('set');
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const startAction = (nextAction: PasscodeAction) => {
		setAction(nextAction);
		setIsSheetOpen(true);
	};

	return (
		<Page title="Passcode">
			{settings ? (
				<LockOptions settings={settings} onAction={startAction} />
			) : (
				<>
					<RowGroup footnote={BROWSER_NOTE}>
						<ListRow
							icon={Lock}
							title="For your eyes only"
							description="Yestern asks for four digits when it opens and when you come back to it."
						/>
						<ListRow
							icon={TriangleAlert}
							title="There is no recovery"
							description="If you forget them, you can only sign out and erase the journal on this device. Whatever isn’t synced or backed up is lost."
						/>
					</RowGroup>
					<Button label="Set passcode" onPress={() => startAction('set')} />
				</>
			)}
			<PasscodeSheet
				action={action}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</Page>
	);
}
