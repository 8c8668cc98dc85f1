export const defaultServer = (): string =>
  (process.env.EXPO_PUBLIC_SERVER_URL as string | undefined) ?? location.origin;

export const deviceFetch: typeof fetch = (input, init) => fetch(input, init);

export function watchConnection(_server: string, onChange: (connected: boolean) => void) {
  const watching = new AbortController();
  const tell = () => onChange(navigator.onLine);
  addEventListener('online', tell, { signal: watching.signal });
  addEventListener('offline', tell, { signal: watching.signal });
  tell();
  return () => watching.abort();
}
