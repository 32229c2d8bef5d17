import type { ReactNode } from 'react';

import type { EditorPartProps } from '../editor/editor-part-props';

/** Takes pasted and dropped files on web. */
export const PhotoDropTarget: (props: EditorPartProps) => ReactNode = () => null;
