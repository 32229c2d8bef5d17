export { Fragment as WindowOverlay } from 'react';
