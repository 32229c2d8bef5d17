import Constants from 'expo-constants';

/** Without a Google key, mounting a map crashes Android, and iOS does not link Google Maps. */
export const isMapAvailable: boolean = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
