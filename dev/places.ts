export const PLACES = {
	Bristol: { lat: 51.4545, lng: -2.5879, timeZone: 'Europe/London' },
	Tenby: { lat: 51.6727, lng: -4.7036, timeZone: 'Europe/London' },
	Porto: { lat: 41.1579, lng: -8.6291, timeZone: 'Europe/Lisbon' },
	Edinburgh: { lat: 55.9533, lng: -3.1883, timeZone: 'Europe/London' },
	Kyoto: { lat: 35.0116, lng: 135.7681, timeZone: 'Asia/Tokyo' },
	Leipzig: { lat: 51.3397, lng: 12.3731, timeZone: 'Europe/Berlin' },
	Montréal: { lat: 45.5019, lng: -73.5674, timeZone: 'America/Toronto' },
	Hobart: { lat: -42.8826, lng: 147.3257, timeZone: 'Australia/Hobart' },
};
