const { BLOCKED_PERMISSIONS } = require('./app.permissions');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.yestern.journal';
const LIGHT_BACKGROUND = '#f5f5f5';
const DARK_BACKGROUND = '#09090b';
const MOTION_PERMISSION = 'Yestern adds your steps and activity to the entries you write.';
const PHOTOS_PERMISSION =
	'Yestern adds the photos that you choose, or your newest one when you ask on your watch, to your entries.';
const { APPLE_TEAM_ID, GOOGLE_MAPS_API_KEY } = process.env;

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
		appleTeamId: APPLE_TEAM_ID,
		bundleIdentifier: APPLICATION_ID,
		supportsTablet: true,
		infoPlist: {
			NSLocalNetworkUsageDescription:
				'Yestern syncs with your server when that server is on your own network.',
		},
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
		// Without it, reminders on Android 12 and later are inexact.
		permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
		blockedPermissions: BLOCKED_PERMISSIONS,
	},
	web: { output: 'single', favicon: `${root}/assets/favicon.png` },
	extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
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
		[
			'expo-location',
			{
				locationWhenInUsePermission: 'Yestern adds the place to the entries you write.',
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false,
				motionUsagePermission: MOTION_PERMISSION,
				isAndroidMotionActivityEnabled: true,
			},
		],
		['expo-sensors', { motionPermission: MOTION_PERMISSION }],
		[
			'react-native-maps',
			{
				iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY,
				androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY,
			},
		],
		[
			'expo-image-picker',
			{
				photosPermission: PHOTOS_PERMISSION,
				cameraPermission: 'Yestern uses the camera when you take a photo for an entry.',
				microphonePermission: false,
			},
		],
		[
			'expo-local-authentication',
			{ faceIDPermission: 'Yestern uses Face ID to unlock your journal.' },
		],
		['expo-notifications', { icon: `${root}/assets/mark-light.png`, color: '#18181b' }],
		[
			'expo-media-library',
			{
				photosPermission: PHOTOS_PERMISSION,
				savePhotosPermission: false,
				granularPermissions: [],
			},
		],
		['@bacons/apple-targets', { root: `${root}/targets` }],
		'expo-font',
		// The interface is English, which a phone set to Arabic or Hebrew would otherwise mirror.
		['expo-localization', { supportsRTL: false }],
		// Android cannot allow HTTP by address range; `serverUrlSchema` limits it to private addresses.
		['expo-build-properties', { android: { usesCleartextTraffic: true } }],
	],
});
