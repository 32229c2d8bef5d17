import type { FlashListProps } from '@shopify/flash-list';

/** Phones keep FlashList's own cell: their screen readers order views by position. */
export const ListCell: FlashListProps<unknown>['CellRendererComponent'] = undefined;
