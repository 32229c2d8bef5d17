/** The browser's map is bundled and needs no key. */
export const isMapAvailable = true;
