import { ReanimatedTrueSheet } from '@lodev09/react-native-true-sheet/reanimated';
import { act, render, screen } from '@testing-library/react-native';

import { InterfaceProviders } from '@/components/layout/interface-providers';
import { Sheet } from '@/components/ui/sheet';

function renderSheet() {
	const handlers = { onClose: jest.fn(), onClosed: jest.fn() };
	const createSheet = (isOpen) => (
		<Sheet title="Tags" isOpen={isOpen} {...handlers}>
			{null}
		</Sheet>
	);
	render(createSheet(true), { wrapper: InterfaceProviders });
	const closeSheet = () => act(async () => screen.rerender(createSheet(false)));
	return { ...handlers, closeSheet };
}

function getNativeSheet() {
	return screen.UNSAFE_getByType(ReanimatedTrueSheet).instance;
}

it('reports a dismissal once', async () => {
	const { closeSheet, onClose, onClosed } = renderSheet();
	await closeSheet();
	expect(onClosed).toHaveBeenCalledTimes(1);
	expect(onClose).not.toHaveBeenCalled();
});

it('closes without a native event if it had not been presented yet', async () => {
	const { closeSheet, onClosed } = renderSheet();
	jest.spyOn(getNativeSheet(), 'dismiss').mockResolvedValue(undefined);
	await closeSheet();
	expect(onClosed).toHaveBeenCalledTimes(1);
	expect(screen.queryByText('Tags')).toBeNull();
});

it('dismisses the native sheet when it unmounts while open', () => {
	const { onClosed } = renderSheet();
	const dismiss = jest.spyOn(getNativeSheet(), 'dismiss');
	screen.unmount();
	expect(dismiss).toHaveBeenCalledTimes(1);
	expect(onClosed).not.toHaveBeenCalled();
});

it('is presented again if it stays open after a swipe', async () => {
	const { onClose } = renderSheet();
	const swipedSheet = getNativeSheet();
	await act(swipedSheet.dismiss);
	expect(onClose).toHaveBeenCalledTimes(1);
	expect(getNativeSheet() === swipedSheet).toBe(false);
	expect(getNativeSheet().present).toHaveBeenCalledTimes(1);
});
