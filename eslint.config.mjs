import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

import hermes from './hermes.shared.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOLING_IMPORTS = '^(\\.\\./)+(dev|test|bench|scripts)/';
const FRAMEWORK_IMPORTS = '^(react|expo|zustand|@tanstack/|@react-native|heroui-native|uniwind)';

/** Forbids `files` from importing the named `src/` layers or any of `extraPatterns`. */
function restrictImports(files, forbiddenLayers, extraPatterns = []) {
	const layerPatterns = forbiddenLayers.map((layer) => `^(@/|(\\.\\./)+)${layer}(/|$)`);
	const patterns = [TOOLING_IMPORTS, ...layerPatterns, ...extraPatterns].map((regex) => ({
		regex,
		message: 'Import violates the layer order in docs/architecture.md.',
	}));
	patterns.push({
		regex: '^es-toolkit(/\\w+)?$',
		message: 'Metro does not tree-shake; import es-toolkit/<category>/<function>.',
	});
	const paths = [
		{
			name: 'lucide-react-native',
			allowTypeImports: true,
			message: 'The barrel adds 2.3 MB; import lucide-react-native/icons/<name>.',
		},
		{ name: 'date-fns', message: 'Metro does not tree-shake; import date-fns/<function>.' },
	];
	return {
		files,
		ignores: TEST_FILES,
		rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
	};
}

/** No native bundle runs these. */
const WEB_FILES = [
	'**/*.web.{ts,tsx}',
	'src/components/map/leaflet/**',
	'src/components/editor/textarea-controller.ts',
	'src/components/layout/type-ahead.ts',
	'src/platform/*/{worker,blob-file,blob-form,heic-decoder,origin-file,probe-file,tab-lock}.ts',
];
const HERMES_MESSAGE = 'Phones lack it; see hermes.shared.js.';
const HERMES_RULES = {
	'no-restricted-globals': [
		'error',
		'__DEV__',
		...hermes.UNUSABLE_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
	],
	'no-restricted-properties': [
		'error',
		...Object.entries(hermes.MISSING_STATIC_MEMBERS).flatMap(([object, names]) =>
			names.map((property) => ({ object, property, message: HERMES_MESSAGE })),
		),
		...Object.values(hermes.MISSING_METHODS)
			.flat()
			.map((property) => ({ property, message: HERMES_MESSAGE })),
	],
};

const VIEW_LAYERS = ['server', 'app', 'components', 'hooks', 'stores', 'runtime'];

export default defineConfig(
	{
		ignores: [
			'**/dist/',
			'**/.expo/',
			'output/',
			'**/ios/',
			'**/android/',
			'**/uniwind-types.d.ts',
			'**/public/',
		],
	},
	eslint.configs.recommended,
	typescript.configs.strict,
	{
		languageOptions: { globals: { ...globals.node, ...globals.browser } },
		plugins: { 'react-hooks': reactHooks },
		rules: {
			eqeqeq: 'error',
			'react-hooks/rules-of-hooks': 'error',
			'react-hooks/exhaustive-deps': 'error',
			'@typescript-eslint/consistent-type-imports': [
				'error',
				{ disallowTypeAnnotations: false },
			],
			'@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
		},
	},
	{ files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
	{
		files: ['{src,common,server}/**/*.{ts,tsx}'],
		ignores: TEST_FILES,
		rules: {
			'no-console': 'error',
			'no-restricted-globals': ['error', '__DEV__'],
			'@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
		},
	},
	{
		files: ['{src,common}/**/*.{ts,tsx}'],
		ignores: [...TEST_FILES, ...WEB_FILES],
		rules: HERMES_RULES,
	},
	{
		files: TEST_FILES,
		languageOptions: { globals: globals.jest },
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
	restrictImports(['src/**'], ['server']),
	restrictImports(['src/components/**'], ['server', 'app']),
	restrictImports(['src/{hooks,stores,runtime}/**'], ['server', 'app', 'components']),
	restrictImports(['src/services/**'], VIEW_LAYERS, [
		FRAMEWORK_IMPORTS,
		'^@/platform/(?!.*/types$)',
	]),
	restrictImports(
		['src/{db,platform,utils,types,errors,constants}/**'],
		[...VIEW_LAYERS, 'services'],
	),
	restrictImports(['common/**'], ['server', 'src'], ['^@/', FRAMEWORK_IMPORTS]),
	restrictImports(['server/**'], ['src'], ['^@/']),
);
