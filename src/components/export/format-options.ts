import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Type from 'lucide-react-native/icons/type';

import type { FileFormat, MailFormat } from '@/stores/export-store';

interface FormatOption<Kind> {
	readonly kind: Kind;
	readonly title: string;
	readonly description: string;
	readonly icon: LucideIcon;
}

export const FILE_FORMATS: readonly FormatOption<FileFormat>[] = [
	{ kind: 'pdf', title: 'PDF', description: 'To read, print or bind', icon: BookOpen },
	{
		kind: 'backup',
		title: 'JSON backup',
		description: 'To restore, with original photos',
		icon: Archive,
	},
	{
		kind: 'markdown',
		title: 'Markdown',
		description: 'Text files and photos for other apps',
		icon: FileText,
	},
];

export const MAIL_FORMATS: readonly FormatOption<MailFormat>[] = [
	{ kind: 'mail-pdf', title: 'PDF', description: 'Pages, as an attachment', icon: BookOpen },
	{ kind: 'mail-html', title: 'HTML', description: 'Formatted, with photos', icon: Newspaper },
	{ kind: 'mail-text', title: 'Plain text', description: 'Just the words', icon: Type },
];
