// Both maps load through this one module: Metro moves code that two lazy chunks share into the first bundle.
export { EntryMap } from './leaflet/entry-map';
export { PinMap } from './leaflet/pin-map';
