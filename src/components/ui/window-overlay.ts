/** Draws its children above native sheets, which cover the root view. */
export { TrueSheetOverlay as WindowOverlay } from '@lodev09/react-native-true-sheet';
