module.exports = (api) => {
	api.cache(true);
	return {
		presets: ['babel-preset-expo'],
		plugins: [['inline-import', { extensions: ['.sql'] }]],
		// Hermes cannot compile the import() of a variable with which zip.js loads custom codecs.
		overrides: [
			{
				test: (fileName) => Boolean(fileName?.includes('@zip.js')),
				plugins: [
					'@babel/plugin-transform-dynamic-import',
					'@babel/plugin-transform-modules-commonjs',
				],
			},
		],
		// Jest runs CommonJS and has no import().
		env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
	};
};
