export { EntryMap } from './google/entry-map';
export { PinMap } from './google/pin-map';
