import { createContext, type ReactNode } from 'react';

/** The children of `Root`, which are drawn over the open journal. */
export const ShellOverlayContext = createContext<ReactNode>(null);
