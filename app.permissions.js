/** Declared by ShortcutBadger, which expo-notifications links. The app sets no badge. */
const BADGE_PERMISSIONS = [
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.huawei.android.launcher.permission.READ_SETTINGS',
	'com.huawei.android.launcher.permission.WRITE_SETTINGS',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Android permissions that a library declares and the app does not use.
 * test/bundles/prebuild.test.ts lists those that remain, each with its use. It reads the manifests
 * of npm packages; those of Maven dependencies are merged only by a Gradle build.
 */
exports.BLOCKED_PERMISSIONS = [
	'android.permission.SYSTEM_ALERT_WINDOW',
	// Photos come through the system's picker.
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.READ_MEDIA_IMAGES',
	'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
	// expo-network needs it only to read the IP address.
	'android.permission.ACCESS_WIFI_STATE',
	// Reminders are local notifications.
	'com.google.android.c2dm.permission.RECEIVE',
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	...BADGE_PERMISSIONS,
];
