import Constants from 'expo-constants';

/** With no trailing slash. */
export const SERVER_ADDRESS: string = String(Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/+$/, '');
