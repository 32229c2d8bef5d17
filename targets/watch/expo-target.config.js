/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
	type: 'watch',
	name: 'YesternWatch',
	displayName: 'Yestern',
	bundleIdentifier: '.watchkitapp',
	deploymentTarget: '10.0',
	icon: '../../assets/icon.png',
	colors: { $accent: '#fafafa' },
	frameworks: ['CoreLocation', 'CoreMotion', 'SwiftUI', 'WatchConnectivity'],
};
