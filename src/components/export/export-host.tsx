import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-merge';

import { useRuntime } from '@/hooks/use-runtime';
import { deliverDueOutput, runExportJob } from '@/runtime/export/export-job';
import { type ExportJob, useExportStore } from '@/stores/export-store';

import { MenuSheet } from '../ui/menu-sheet';
import { ExportJobCard } from './export-job-card';
import { FILE_FORMATS, MAIL_FORMATS } from './format-options';

/** Clears the tab bar. */
const BOTTOM_OFFSET = 72;

function FormatMenu() {
	const runtime = useRuntime();
	const menu = useExportStore(({ formatMenu }) => formatMenu);
	const [closedMenu, setClosedMenu] = useState<typeof menu>(null);
	if (!menu) return null;
	const { purpose, entryIds } = menu;
	return (
		<MenuSheet
			title={purpose === 'mail' ? 'Email as' : 'Export as'}
			actions={(purpose === 'mail' ? MAIL_FORMATS : FILE_FORMATS).map(
				({ kind, ...option }) => ({
					...option,
					onSelect: () => void runExportJob(runtime, kind, { entryIds }),
				}),
			)}
			isOpen={menu !== closedMenu}
			onClose={() => setClosedMenu(menu)}
			onClosed={() => useExportStore.setState({ formatMenu: null })}
		/>
	);
}

/** Not a sheet: the journal stays usable, and iOS cannot present a dialog while a sheet closes. */
function FloatingJob({ job }: { readonly job: ExportJob }) {
	const runtime = useRuntime();
	const { bottom } = useSafeAreaInsets();
	const isOnExportPage = usePathname() === '/settings/export';
	useEffect(() => {
		void deliverDueOutput(runtime, { keepsResult: isOnExportPage });
	}, [runtime, job, isOnExportPage]);
	if (isOnExportPage) return null;
	return (
		<View
			// A running job leaves the floating buttons free.
			className={twJoin(
				'absolute start-4 items-center',
				job.status.name === 'running' ? 'end-24' : 'end-4',
			)}
			style={{ bottom: bottom + BOTTOM_OFFSET, pointerEvents: 'box-none' }}
		>
			<View className="w-full max-w-md rounded-3xl border border-border bg-surface shadow-overlay">
				<ExportJobCard job={job} />
			</View>
		</View>
	);
}

/** Shows the format menu and the current job above any screen. */
export function ExportHost() {
	const job = useExportStore((state) => state.job);
	return (
		<>
			<FormatMenu />
			{job && <FloatingJob job={job} />}
		</>
	);
}
