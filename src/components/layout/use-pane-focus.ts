/** Moves keyboard focus as the pane with `paneId` becomes the top one. Phones do that natively. */
export const usePaneFocus: (paneId: string, isTop: boolean) => void = () => undefined;
