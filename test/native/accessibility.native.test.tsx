import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addTestEntry } from '../support/journal';
import { pressControl, renderNativeApp } from '../support/native';

const PAGE_TITLES = {
	'/calendar': 'Calendar',
	'/starred': 'Starred',
	'/search': 'Search',
	'/on-this-day': 'On This Day',
	'/photos': 'Photos',
	'/tags': 'Tags',
	'/trash': 'Trash',
	'/settings': 'Settings',
	'/settings/about': 'About',
	'/settings/account': 'Account',
	'/settings/appearance': 'Appearance',
	'/settings/context': 'Context',
	'/settings/export': 'Export',
	'/settings/lock': 'Passcode',
	'/settings/mastodon': 'Mastodon',
	'/settings/photos': 'Photos',
	'/settings/published': 'Published',
	'/settings/reminders': 'Reminders',
	'/settings/watch': 'Watch',
	'/sign-in': 'Yestern',
};

function expectLabelledControls(): void {
	const controls = screen.root
		.findAll(
			({ type, props }) =>
				typeof type === 'string' &&
				Boolean(props.onClick ?? props.onPress ?? props.onChangeText),
		)
		.filter((control) => !isHiddenFromAccessibility(control));
	expect(controls.length).toBeGreaterThan(0);
	for (const control of controls) {
		expect(control).toHaveAccessibleName();
		const { role, accessibilityRole, onChangeText } = control.props;
		if (!onChangeText) expect(role ?? accessibilityRole).toBeDefined();
	}
}

it('gives each control of the main pages a role and a name', async () => {
	await renderNativeApp({ populate: (journal) => addTestEntry(journal, 'A long #walk') });
	await screen.findByTestId('entry-row');
	expectLabelledControls();
	await pressControl('New entry');
	await screen.findByLabelText('Entry text');
	expectLabelledControls();
	await pressControl('Close editor');
	await screen.findByRole('heading', { name: 'Timeline' });
	for (const [path, name] of Object.entries(PAGE_TITLES)) {
		act(() => router.replace(path));
		await screen.findByRole('heading', { name });
		expectLabelledControls();
	}
});
