import { useImportStore } from '@/stores/import-store';

import { Page } from '../layout/page';
import { ImportPreviewView } from './import-preview-view';
import { ImportProgressView } from './import-progress-view';
import { ImportReportView } from './import-report-view';
import { ImportStartView } from './import-start-view';

export function ImportPage() {
	const step = useImportStore();
	return (
		<Page title="Import">
			{step.name === 'start' && <ImportStartView step={step} />}
			{step.name === 'working' && <ImportProgressView step={step} />}
			{step.name === 'preview' && <ImportPreviewView step={step} />}
			{step.name === 'report' && <ImportReportView report={step.report} />}
		</Page>
	);
}
