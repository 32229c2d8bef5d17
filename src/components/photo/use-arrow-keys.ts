/** Calls `onStep` with -1 for the left arrow key and 1 for the right one. Phones have neither. */
export const useArrowKeys: (onStep: (step: number) => void) => void = () => undefined;
