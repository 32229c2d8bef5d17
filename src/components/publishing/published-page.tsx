import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '@/errors/user-error';
import { useDeviceValue } from '@/hooks/use-device-value';
import { usePageRefresh } from '@/hooks/use-sharing';
import { KNOWN_PAGES, type KnownPage } from '@/services/publishing/sharing-values';
import { useAccountStore } from '@/stores/account-store';

import { Page } from '../layout/page';
import { Button } from '../ui/button';
import { ListCell } from '../ui/list-cell';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { ErrorView, LoadingView, StatusView } from '../ui/status-view';
import { PageLinkCard } from './page-link-card';
import { PublishedRow } from './published-row';
import { UnpublishButton } from './unpublish-button';

interface PublishedListProps {
	readonly pages: readonly KnownPage[] | undefined;
	readonly onSelect: (page: KnownPage) => void;
}

function PublishedList({ pages, onSelect }: PublishedListProps) {
	const { error, isFetching, refetch } = usePageRefresh({ enabled: true, staleTime: 0 });
	const insets = useSafeAreaInsets();
	if (!pages?.length) {
		if (!pages || isFetching) return <LoadingView />;
		if (error) return <ErrorView error={error} onRetry={() => void refetch()} />;
		return (
			<StatusView
				icon={Globe}
				title="Nothing is published"
				message="To give an entry its own web page, open it and choose Share, then Publish."
			/>
		);
	}
	return (
		<FlashList
			CellRendererComponent={ListCell}
			data={pages}
			keyExtractor={({ slug }) => slug}
			renderItem={({ item }) => (
				<PublishedRow page={item} onShowLink={() => onSelect(item)} />
			)}
			contentContainerStyle={{
				paddingHorizontal: 16,
				paddingTop: 4,
				paddingBottom: insets.bottom + 32,
			}}
			ListHeaderComponent={
				error && (
					<Notice
						icon={CloudOff}
						className="mb-3"
						title="This list may be out of date"
						message={describeError(error)}
					/>
				)
			}
		/>
	);
}

export function PublishedPage() {
	const hasAccount = useAccountStore(({ account }) => account !== null);
	const [pages] = useDeviceValue(KNOWN_PAGES);
	const [selectedPage, setSelectedPage] = useState<KnownPage>();
	const [isOpen, setIsOpen] = useState(false);
	const currentPage = pages?.find(({ slug }) => slug === selectedPage?.slug);
	const closeSheet = () => setIsOpen(false);
	const selectPage = (page: KnownPage) => {
		setSelectedPage(page);
		setIsOpen(true);
	};
	return (
		<Page title="Published" layout="column">
			{hasAccount ? (
				<PublishedList pages={pages} onSelect={selectPage} />
			) : (
				<StatusView
					icon={Globe}
					message="Published pages live on your server. Sign in to see them."
				>
					<Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
				</StatusView>
			)}
			{selectedPage && (
				<Sheet
					title="Published page"
					isOpen={isOpen && currentPage !== undefined}
					onClose={closeSheet}
				>
					<PageLinkCard url={selectedPage.url} />
					<UnpublishButton page={currentPage ?? selectedPage} onRemoved={closeSheet} />
				</Sheet>
			)}
		</Page>
	);
}
