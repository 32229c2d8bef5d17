import { fireEvent, screen } from '@testing-library/react-native';

import { addTestEntry } from '../support/journal';
import { pressControl, renderNativeApp } from '../support/native';

let mockHasMapsKey = true;
const mockAnimateToRegion = jest.fn();

jest.mock('@/platform/map-availability', () => ({
	get isMapAvailable() {
		return mockHasMapsKey;
	},
}));
jest.mock('react-native-maps', () => {
	const { Component } = require('react');
	const { View } = require('react-native');
	class MapView extends Component {
		animateToRegion = mockAnimateToRegion;
		render() {
			return <View {...this.props} />;
		}
	}
	return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

async function populateJournal(journal) {
	const createPlace = (placeName, lat, lng) => ({
		coordinates: { lat, lng },
		place: { placeName, placeId: null },
	});
	await addTestEntry(journal, 'Harbour walk', createPlace('Bristol', 51.45, -2.59));
	await addTestEntry(journal, 'Harbour again', createPlace('Bristol', 51.45, -2.59));
	await addTestEntry(journal, 'Along the Seine', createPlace('Paris', 48.85, 2.35));
	await addTestEntry(journal, 'Temple garden', createPlace('Kyoto', 35, 135.8));
}

test('a cluster zooms in, and a pin lists its entries and opens one', async () => {
	mockHasMapsKey = true;
	await renderNativeApp({ url: '/map', populate: populateJournal });
	fireEvent(await screen.findByTestId('map'), 'mapReady');
	fireEvent.press(await screen.findByLabelText('3 entries'));
	fireEvent(
		screen.getByTestId('map'),
		'regionChangeComplete',
		mockAnimateToRegion.mock.lastCall[0],
	);
	fireEvent.press(await screen.findByLabelText('2 entries'));
	await screen.findByText('Harbour again');
	fireEvent.press(screen.getByText('Harbour walk'));
	expect(await screen.findByTestId('entry-body')).toHaveTextContent('Harbour walk');
	await screen.findByLabelText('Map of this entry’s place');
});

test('without a Google key, places are listed and no map is mounted', async () => {
	mockHasMapsKey = false;
	await renderNativeApp({ url: '/map', populate: populateJournal });
	await pressControl('Kyoto');
	expect(screen.queryByTestId('map')).toBeNull();
	fireEvent.press(await screen.findByText('Temple garden'));
	expect(await screen.findByTestId('entry-context')).toHaveTextContent('Kyoto');
	expect(screen.queryByTestId('entry-map')).toBeNull();
});

test('with location refused, a new entry shows the hint and editable steps', async () => {
	await renderNativeApp({
		adapters: {
			locationSource: { hasPermission: async () => false, getPosition: async () => null },
			stepSource: { getStepCount: async () => 4200 },
			activitySource: null,
		},
	});
	await pressControl('New entry');
	await screen.findByTestId('location-hint');
	await pressControl('Steps: 4,200 steps');
	fireEvent.changeText(await screen.findByLabelText('Steps since midnight'), '5 000');
	await pressControl('Save');
	expect(await screen.findByText('5,000 steps')).toBeOnTheScreen();
});
