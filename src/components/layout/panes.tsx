import { createContext, type ReactNode, use, useId } from 'react';

import { InertView } from '../ui/inert-view';
import { usePaneFocus } from './use-pane-focus';

export const LIST_PANE_WIDTH = 400;

export const DetailPaneContext = createContext(false);

/** True while an entry is open beside the list. */
export function useHasDetailPane(): boolean {
	return use(DetailPaneContext);
}

const PaneVisibilityContext = createContext(true);

/** False inside a tab or page that another one covers. */
export function useIsPaneVisible(): boolean {
	return use(PaneVisibilityContext);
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
	/** The last page of the stack, which takes keyboard focus. */
	readonly isTop?: boolean;
	/** Narrows it to the list pane. */
	readonly isBesideDetail?: boolean;
	readonly children: ReactNode;
}

/** A hidden pane stays mounted and laid out, so it keeps its scroll position. */
export function Pane({ isVisible, isTop = false, isBesideDetail, children }: PaneProps) {
	const paneId = useId();
	usePaneFocus(paneId, isTop);
	const isParentVisible = useIsPaneVisible();
	const visibleClassName = isBesideDetail ? 'border-e border-border' : 'flex-1';
	return (
		<InertView
			id={paneId}
			isInert={!isVisible}
			className={isVisible ? visibleClassName : 'absolute inset-0 opacity-0 web:invisible'}
			style={isBesideDetail ? { width: LIST_PANE_WIDTH } : undefined}
		>
			<PaneVisibilityContext value={isParentVisible && isVisible}>
				{children}
			</PaneVisibilityContext>
		</InertView>
	);
}
