/** Packages that publish untranspiled or ESM-only code. */
const TRANSFORMED_PACKAGES = [
	'(jest-)?react-native',
	'@react-native',
	'@?expo',
	'heroui-native',
	'uniwind',
	'lucide-react-native',
	'standard-navigation',
	'@exodus',
	'@lodev09',
	'@noble',
	'@sentry/react-native',
	'@shopify',
	'p-limit',
	'(geo)?kdbush',
	'tinyqueue',
	'supercluster',
	'uuid',
	'yaml',
	'yocto-queue',
	'markdown-it-cjk-friendly',
	'get-east-asian-width',
];

function createProject(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		roots: ['<rootDir>/src', '<rootDir>/test'],
		testMatch: ['**/*.native.test.{ts,tsx}'],
		resolver: 'react-native-worklets/jest/resolver.js',
		moduleNameMapper: {
			'^@/(.*)$': '<rootDir>/src/$1',
			'^@common/(.*)$': '<rootDir>/common/$1',
		},
		transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
		transformIgnorePatterns: [
			`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
			'/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
		],
		setupFilesAfterEnv: [
			'<rootDir>/test/support/hermes-globals.js',
			'<rootDir>/test/support/native-setup.js',
		],
	};
}

module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(createProject) };
