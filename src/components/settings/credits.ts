interface CreditGroup {
	readonly label: string;
	readonly footnote?: string;
	readonly credits: readonly {
		readonly title: string;
		readonly description?: string;
		readonly url: string;
	}[];
}

const FONT_AUTHORS = {
	'DM Serif Display': '© 2014–2018 Adobe, © 2019 Google LLC',
	'Google Sans Flex': 'Google',
	'Libre Baskerville': '© 2012 The Libre Baskerville Project Authors',
	'Open Sans': '© 2020 The Open Sans Project Authors',
	Roboto: '© 2011 The Roboto Project Authors',
};

export const CREDIT_GROUPS: readonly CreditGroup[] = [
	{
		label: 'Places and weather',
		credits: [
			{
				title: 'GeoNames',
				description:
					'Town names, under CC BY 4.0; reduced to towns of 1,000 people or more',
				url: 'https://www.geonames.org',
			},
			{
				title: 'Natural Earth',
				description: 'The offline world map, in the public domain',
				url: 'https://www.naturalearthdata.com',
			},
			{
				title: 'Climate averages',
				description:
					'WMO Member Nations, Climatological Standard Normals (via NOAA NCEI), and Deutscher Wetterdienst; values selected and processed',
				url: 'https://doi.org/10.25921/800j-vn07',
			},
		],
	},
	{
		label: 'Fonts',
		footnote: 'All under the SIL Open Font License 1.1.',
		credits: Object.entries(FONT_AUTHORS).map(([title, description]) => ({
			title,
			description,
			url: `https://fonts.google.com/specimen/${title.replaceAll(' ', '+')}`,
		})),
	},
	{
		label: 'Software',
		credits: [
			{
				title: 'libheif and libde265',
				description:
					'They open HEIC photos in browsers. By struktur AG and Dirk Farin, under the GNU LGPL 3.0',
				url: 'https://github.com/strukturag/libheif',
			},
			{
				title: 'libheif-js',
				description:
					'The source of the build used here, also under the LGPL. It loads as a separate file that you may replace',
				url: 'https://github.com/catdad-experiments/libheif-js',
			},
			{
				title: 'Verso',
				description: 'The journal by Carlos Santos whose style Yestern follows',
				url: 'https://github.com/carlelieser/verso',
			},
		],
	},
	{
		label: 'Licences',
		footnote: 'Yestern itself is open source, under the MIT licence.',
		credits: [
			{ title: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
			{ title: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org' },
			{ title: 'GNU LGPL 3.0', url: 'https://www.gnu.org/licenses/lgpl-3.0.html' },
		],
	},
];
