const { version } = require('./package.json');

const APPLICATION_ID = 'app.yestern.journal';
const LIGHT_BACKGROUND = '#f5f5f5';
const DARK_BACKGROUND = '#09090b';

/**
 * Builds the Expo config of the app or of `dev/`.
 * @param {string} root The repository root, relative to the Expo project.
 * @returns {import('expo/config').ExpoConfig}
 */
exports.createAppConfig = (root) => ({
	name: 'Yestern',
	slug: 'yestern',
	description: 'A private journal that never loses a word.',
	version,
	scheme: 'yestern',
	icon: `${root}/assets/icon.png`,
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	ios: {
		bundleIdentifier: APPLICATION_ID,
		supportsTablet: true,
	},
	android: {
		package: APPLICATION_ID,
		// Android's backup omits the database key, so a restored database could never be opened.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: `${root}/assets/mark-light.png`,
			monochromeImage: `${root}/assets/mark-light.png`,
			backgroundColor: '#18181b',
		},
		blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
	},
	web: { output: 'single', favicon: `${root}/assets/favicon.png` },
	plugins: [
		['expo-router', { sitemap: false }],
		['expo-sqlite', { useSQLCipher: true }],
		['expo-secure-store', { configureAndroidBackup: false }],
		[
			'expo-splash-screen',
			{
				image: `${root}/assets/mark-dark.png`,
				imageWidth: 200,
				backgroundColor: LIGHT_BACKGROUND,
				dark: { image: `${root}/assets/mark-light.png`, backgroundColor: DARK_BACKGROUND },
			},
		],
		'expo-font',
		'expo-localization',
	],
});
