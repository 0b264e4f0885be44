import app from '../../app.json';

// react-native-device-info answers "unknown" to both in a browser.
export const platformName: string = 'web';

export const appVersion: string = app.expo.version;
