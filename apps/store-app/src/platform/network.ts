import NetInfo from '@react-native-community/netinfo';

/** The address that this build was made for. Users can change it at sign-in. */
export const defaultServer = (): string =>
  (process.env.EXPO_PUBLIC_SERVER_URL as string | undefined) ?? '';

/** ky only knows a network failure by the browser's wording, which Expo's fetch does not use. */
export const deviceFetch: typeof fetch = async (input, init) => {
  try {
    return await fetch(input, init);
  } catch (cause) {
    const isNetworkFailure = cause instanceof Error && cause.message.startsWith('fetch failed');
    throw isNetworkFailure ? new TypeError('Network request failed', { cause }) : cause;
  }
};

export function watchConnection(server: string, onChange: (connected: boolean) => void) {
  // The default probe asks Google, which cannot be reached from China.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
