const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/** Builds the Metro config of the app or of `dev/`; `cssEntryFile` is relative to `projectRoot`. */
exports.createMetroConfig = (projectRoot, cssEntryFile) => {
	const config = getDefaultConfig(projectRoot);
	config.resolver.sourceExts.push('sql');
	config.resolver.assetExts.push('bin');
	config.watchFolders = [__dirname];
	return withUniwindConfig(config, { cssEntryFile });
};
