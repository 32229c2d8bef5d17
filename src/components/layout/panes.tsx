import { createContext, type ReactNode, use } from 'react';

import { InertView } from '../ui/inert-view';

export const LIST_PANE_WIDTH = 400;

export const DetailPaneContext = createContext(false);

/** True while an entry is open beside the list. */
export function useHasDetailPane(): boolean {
	return use(DetailPaneContext);
}

/** The part of a navigator's `layout` argument that the app's layouts read. */
export interface NavigatorLayoutProps {
	readonly state: {
		readonly index: number;
		readonly routes: readonly {
			readonly key: string;
			readonly name: string;
			readonly params?: object;
		}[];
	};
	readonly descriptors: Readonly<Record<string, { render(): ReactNode }>>;
	readonly children: ReactNode;
}

interface PaneProps {
	readonly isVisible: boolean;
	/** Narrows it to the list pane. */
	readonly isBesideDetail?: boolean;
	readonly children: ReactNode;
}

/** A hidden pane stays mounted and laid out, so it keeps its scroll position. */
export function Pane({ isVisible, isBesideDetail, children }: PaneProps) {
	const visibleClassName = isBesideDetail ? 'border-e border-border' : 'flex-1';
	return (
		<InertView
			isInert={!isVisible}
			className={isVisible ? visibleClassName : 'absolute inset-0 opacity-0 web:invisible'}
			style={isBesideDetail ? { width: LIST_PANE_WIDTH } : undefined}
		>
			{children}
		</InertView>
	);
}
