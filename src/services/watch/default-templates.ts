/** The ids are the same on every device, so the defaults never double when devices sync. */
export const DEFAULT_TEMPLATES = [
	{
		id: '7e3a1c52-9b04-4d6e-8f21-5a0c6d7e0001',
		title: 'Out for a walk',
		text: 'Went for a walk.',
		tags: ['walk'],
		includeActivity: true,
	},
	{
		id: '7e3a1c52-9b04-4d6e-8f21-5a0c6d7e0002',
		title: 'A good moment',
		text: 'A moment worth remembering.',
		tags: ['grateful'],
		includeActivity: false,
	},
	{
		id: '7e3a1c52-9b04-4d6e-8f21-5a0c6d7e0003',
		title: 'Write later',
		text: 'Something to write about later.',
		tags: ['later'],
		includeActivity: false,
	},
];
