import { execFileSync } from 'node:child_process';
import {
	cpSync,
	existsSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';
import { mapValues } from 'es-toolkit/object';
import { IOSConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { version } from '../../package.json';

const PREBUILD_TIMEOUT_MS = 300_000;

/** Every permission of the Android app, with its use. */
const ANDROID_PERMISSIONS = {
	'android.permission.ACCESS_COARSE_LOCATION': 'the place of an entry',
	'android.permission.ACCESS_FINE_LOCATION': 'the place of an entry',
	'android.permission.ACCESS_NETWORK_STATE': 'resuming sync',
	'android.permission.ACTIVITY_RECOGNITION': 'the activity of an entry',
	'android.permission.CAMERA': 'taking a photo',
	'android.permission.DETECT_SCREEN_CAPTURE':
		'expo-screen-capture, which hides the app in the switcher, needs it to start',
	'android.permission.INTERNET': 'sync',
	'android.permission.POST_NOTIFICATIONS': 'reminders',
	'android.permission.RECEIVE_BOOT_COMPLETED': 'reminders after a restart',
	'android.permission.SCHEDULE_EXACT_ALARM': 'punctual reminders',
	'android.permission.USE_BIOMETRIC': 'unlocking',
	'android.permission.USE_FINGERPRINT': 'unlocking before Android 9',
	'android.permission.VIBRATE': 'haptics',
	'android.permission.WRITE_EXTERNAL_STORAGE': 'taking a photo before Android 10',
	'com.google.android.gms.permission.ACTIVITY_RECOGNITION': 'activity before Android 10',
};

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'yestern-prebuild-'));

function runCommand(parameters, cwd = projectDirectory) {
	const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', APPLE_TEAM_ID: 'TEAM123456' };
	return execFileSync('npx', parameters, { cwd, env, encoding: 'utf8' });
}

function listElements(file, tagName) {
	const xml = readFileSync(path.resolve(projectDirectory, file), 'utf8').trim();
	const parser = new DOMParser();
	return [...parser.parseFromString(xml, 'text/xml').getElementsByTagName(tagName)];
}

function readUsageStrings(plistFile) {
	return Object.fromEntries(
		listElements(plistFile, 'key')
			.filter((key) => key.textContent.endsWith('UsageDescription'))
			.map((key) => [key.textContent, key.nextSibling.nextSibling.textContent]),
	);
}

function queryAutolinking(command, platform = 'android', directory = '.') {
	const parameters = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
	return JSON.parse(runCommand(parameters, path.resolve(directory)));
}

/** Gradle merges these into the app's manifest. */
function listLibraryManifests() {
	return [
		...queryAutolinking('resolve').modules.flatMap(({ projects }) => projects),
		...Object.values(queryAutolinking('react-native-config').dependencies).map(
			({ platforms }) => platforms.android,
		),
	]
		.map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
		.filter((file) => existsSync(file));
}

// Prebuild rewrites package.json and writes into targets/, so it runs on a copy.
beforeAll(() => {
	const configFiles = readdirSync('.').filter((name) => /^app\..*\.js$/.test(name));
	for (const name of ['package.json', 'assets', 'targets/watch', ...configFiles])
		cpSync(name, path.join(projectDirectory, name), { recursive: true });
	symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
	runCommand(['expo', 'prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Xcode project', () => {
	const unquoteValue = (value) => IOSConfig.XcodeUtils.unquote(String(value));
	function loadTarget(name) {
		const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
		const [id, target] = IOSConfig.Target.findNativeTargetByName(project, name);
		return { id, target, project, objects: project.hash.project.objects };
	}

	it('has a watchOS application built from targets/watch', () => {
		const { target, project, objects } = loadTarget('YesternWatch');
		expect(unquoteValue(target.productType)).toBe('com.apple.product-type.application');
		const [group] = target.fileSystemSynchronizedGroups;
		expect(objects.PBXFileSystemSynchronizedRootGroup[group.value].path).toBe('watch');

		const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
			project,
			target.buildConfigurationList,
		);
		expect(configurations).toHaveLength(2);
		for (const [, { buildSettings }] of configurations) {
			expect(mapValues(buildSettings, unquoteValue)).toMatchObject({
				SDKROOT: 'watchos',
				WATCHOS_DEPLOYMENT_TARGET: '10.0',
				PRODUCT_BUNDLE_IDENTIFIER: 'app.yestern.journal.watchkitapp',
				INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.yestern.journal',
				INFOPLIST_KEY_CFBundleDisplayName: 'Yestern',
				INFOPLIST_FILE: '../targets/watch/Info.plist',
				ASSETCATALOG_COMPILER_APPICON_NAME: 'AppIcon',
				DEVELOPMENT_TEAM: 'TEAM123456',
				MARKETING_VERSION: version,
			});
		}
		const iconDirectory = path.join(
			projectDirectory,
			'targets/watch/Assets.xcassets/AppIcon.appiconset',
		);
		expect(readdirSync(iconDirectory)).toContainEqual(expect.stringMatching(/\.png$/));
	});

	it('embeds the watch app in the phone app', () => {
		const watch = loadTarget('YesternWatch');
		const { target, objects } = loadTarget('Yestern');
		expect(
			target.dependencies.map(({ value }) => objects.PBXTargetDependency[value].target),
		).toEqual([watch.id]);
		const [phase] = target.buildPhases.flatMap(
			({ value }) => objects.PBXCopyFilesBuildPhase[value] ?? [],
		);
		expect(unquoteValue(phase.dstPath)).toBe('$(CONTENTS_FOLDER_PATH)/Watch');
		expect(phase.files.map(({ value }) => objects.PBXBuildFile[value].fileRef)).toEqual([
			watch.target.productReference,
		]);
	});
});

describe('permissions', { timeout: PREBUILD_TIMEOUT_MS }, () => {
	const ownText = expect.stringMatching(/^Yestern \w+ .+\.$/);

	it('the iPhone app has a usage string for exactly what it uses', () => {
		expect(readUsageStrings('ios/Yestern/Info.plist')).toEqual({
			NSCameraUsageDescription: ownText,
			NSFaceIDUsageDescription: ownText,
			NSLocalNetworkUsageDescription: ownText,
			NSLocationWhenInUseUsageDescription: ownText,
			NSMotionUsageDescription: ownText,
			NSPhotoLibraryUsageDescription: expect.stringContaining('watch'),
		});
	});

	it('the watch app has a usage string for exactly what it uses', () => {
		expect(readUsageStrings('targets/watch/Info.plist')).toEqual({
			NSLocationWhenInUseUsageDescription: ownText,
			NSMotionUsageDescription: ownText,
		});
	});

	it('the Android app and its libraries ask for exactly what it uses', () => {
		const elements = [
			'android/app/src/main/AndroidManifest.xml',
			...listLibraryManifests(),
		].flatMap((file) =>
			['uses-permission', 'uses-permission-sdk-23'].flatMap((tagName) =>
				listElements(file, tagName),
			),
		);
		const names = new Set(elements.map((element) => element.getAttribute('android:name')));
		for (const element of elements)
			if (element.getAttribute('tools:node') === 'remove')
				names.delete(element.getAttribute('android:name'));
		expect([...names].sort()).toEqual(Object.keys(ANDROID_PERMISSIONS));
	});
});

// The library's Android module is a template that does not compile against its own specification.
it.each(['.', 'dev'])(
	'the project in %s links the watch library on iOS only',
	(directory) => {
		const listLibraries = (platform) =>
			Object.keys(queryAutolinking('react-native-config', platform, directory).dependencies);
		expect(listLibraries('ios')).toContain('react-native-watch-connectivity');
		expect(listLibraries('android')).not.toContain('react-native-watch-connectivity');
	},
	PREBUILD_TIMEOUT_MS,
);

it('both phones may reach a server on the local network over HTTP', () => {
	const [application] = listElements('android/app/src/main/AndroidManifest.xml', 'application');
	expect(application.getAttribute('android:usesCleartextTraffic')).toBe('true');
	expect(readFileSync(path.join(projectDirectory, 'ios/Yestern/Info.plist'), 'utf8')).toMatch(
		/NSAllowsLocalNetworking<\/key>\s*<true/,
	);
});
