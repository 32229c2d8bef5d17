import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';

import { useRuntime } from '@/hooks/use-runtime';
import { runExportJob } from '@/runtime/export/export-job';
import { useExportStore } from '@/stores/export-store';

import type { MenuAction } from '../ui/menu-sheet';

/** The menu actions that take the entries out of the app. `ExportHost` shows what follows. */
export function useSendActions(entryIds: readonly string[]) {
	const runtime = useRuntime();
	return {
		share: {
			title: 'Share as text',
			icon: Share,
			onSelect: () => void runExportJob(runtime, 'share', { entryIds }),
		},
		email: {
			title: 'Email',
			icon: Mail,
			onSelect: () => useExportStore.setState({ formatMenu: { purpose: 'mail', entryIds } }),
		},
		print: {
			title: 'Print',
			icon: Printer,
			onSelect: () => void runExportJob(runtime, 'print', { entryIds }),
		},
		export: {
			title: 'Export',
			icon: Download,
			onSelect: () => useExportStore.setState({ formatMenu: { purpose: 'file', entryIds } }),
		},
	} satisfies Record<string, MenuAction>;
}
