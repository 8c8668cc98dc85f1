import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const readToken = () => SecureStore.getItemAsync(KEY);

export const writeToken = (token: string | null) =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
