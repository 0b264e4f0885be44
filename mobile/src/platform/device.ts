import { getSystemName, getVersion } from 'react-native-device-info';

/** "android", "ios" or "ipados". */
export const platformName: string = getSystemName().toLowerCase();

export const appVersion: string = getVersion();
