import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-merge';

import { navigateBack } from '@/hooks/use-entry-navigation';
import { useIsWideLayout } from '@/hooks/use-layout';

import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { EmptyPane } from './empty-pane';
import { FormScrollView } from './keyboard';
import { LIST_PANE_WIDTH, useHasDetailPane } from './panes';

/** Centres content and limits its width in the wide layout. */
export const COLUMN_CLASS_NAME = 'w-full max-w-[712px] self-center';
/** The bottom padding that keeps the last row clear of two floating buttons. */
export const FLOATING_BUTTON_CLEARANCE = 160;
const NARROW_WINDOW_WIDTH = 360;
/** A longer title, such as a tag's name, is set smaller. */
const MAX_LARGE_TITLE_LENGTH = 15;

interface PageHeaderProps {
	readonly title?: string;
	readonly subtitle?: string;
	/** Tabs have no Back button, and their actions sit in the title row. */
	readonly isTab?: boolean;
	/** Icon buttons at the top right. */
	readonly actions?: ReactNode;
}

interface PageProps extends PageHeaderProps {
	/**
	 * - `scroll`: a padded column of cards that scrolls and avoids the keyboard.
	 * - `column`: the same column for content that scrolls by itself.
	 * - `list`: a list of entries; in the wide layout the open entry sits beside it.
	 * - `fill`: the whole width.
	 */
	readonly layout?: 'scroll' | 'column' | 'list' | 'fill';
	/** Round buttons at the bottom right, the primary one last. */
	readonly floatingButtons?: ReactNode;
	readonly children: ReactNode;
}

function PageTitle({ title, subtitle, actions }: PageHeaderProps) {
	const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
	if (!title) return null;
	return (
		<View className="ps-5 pe-2 pb-3">
			<View className="flex-row items-center">
				<Text
					variant="title"

					className={twJoin(
						'flex-1',
						isNarrow ? 'text-[40px] leading-[50px]' : 'text-[48px] leading-[60px]',
						title.length > MAX_LARGE_TITLE_LENGTH && 'text-[30px] leading-[40px]',
					)}
				>
					{title}
				</Text>
				{actions}
			</View>
			{subtitle ? (
				<Text tone="muted" className="pe-3 pb-1">
					{subtitle}
				</Text>
			) : null}
		</View>
	);
}

/** The frame of every screen: safe areas, Back, the serif title and floating buttons. */
export function Page({
	layout = 'scroll',
	floatingButtons,
	children,
	isTab,
	actions,
	...titleProps
}: PageProps) {
	const insets = useSafeAreaInsets();
	const isWide = useIsWideLayout();
	const hasDetailPane = useHasDetailPane();
	const hasEmptyPane = layout === 'list' && isWide && !hasDetailPane;
	// The tab bar already covers the home indicator.
	const bottomInset = isTab && !isWide ? 0 : insets.bottom;
	const title = <PageTitle actions={isTab && actions} {...titleProps} />;
	const columnClassName = layout === 'fill' ? undefined : COLUMN_CLASS_NAME;

	return (
		<View className="flex-1 flex-row bg-background">
			<View
				className={hasEmptyPane ? 'border-e border-border' : 'flex-1'}
				style={{
					paddingTop: insets.top,
					width: hasEmptyPane ? LIST_PANE_WIDTH : undefined,
				}}
			>
				<View
					className={twJoin(
						'flex-row items-center px-2',
						isTab ? 'pt-5' : 'pt-2',
						columnClassName,
					)}
				>
					{!isTab && (
						<IconButton
							icon={ChevronLeft}
							size={22}
							label="Back"
							onPress={navigateBack}
							className="me-auto"
						/>
					)}
					{!isTab && actions}
				</View>
				{layout === 'scroll' ? (
					<FormScrollView>
						<View
							className={twJoin('grow', columnClassName)}
							style={{
								paddingBottom:
									bottomInset +
									(floatingButtons ? FLOATING_BUTTON_CLEARANCE : 32),
							}}
						>
							{title}
							<View className="grow gap-6 px-4 pt-1">{children}</View>
						</View>
					</FormScrollView>
				) : (
					<View className={twJoin('flex-1', columnClassName)}>
						{title}
						{children}
					</View>
				)}
				{floatingButtons ? (
					<View
						className="absolute end-4 items-center gap-3"
						style={{ bottom: bottomInset + 16, pointerEvents: 'box-none' }}
					>
						{floatingButtons}
					</View>
				) : null}
			</View>
			{hasEmptyPane && <EmptyPane />}
		</View>
	);
}
