module.exports = (api) => {
	api.cache(true);
	return {
		presets: ['babel-preset-expo'],
		plugins: [['inline-import', { extensions: ['.sql'] }]],
		// Jest runs CommonJS and has no import().
		env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
	};
};
