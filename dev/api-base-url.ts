import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { API_BASE_URL_STORAGE_KEY } from './constants';

/** The server runs on the computer that served the bundle, so a phone on its network reaches it. */
export function getApiBaseUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  if (Platform.OS === 'web') {
    return localStorage.getItem(API_BASE_URL_STORAGE_KEY) ?? `http://${location.hostname}:${port}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${port}`;
}
