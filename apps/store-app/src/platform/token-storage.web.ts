import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain.
const KEY = 'session-token';

export const readToken = () => AsyncStorage.getItem(KEY);

export const writeToken = (token: string | null) =>
  token ? AsyncStorage.setItem(KEY, token) : AsyncStorage.removeItem(KEY);
