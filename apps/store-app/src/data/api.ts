import { type Api, createApi, createHttpApi } from '@windoor/client';
import { LANGUAGE_TAGS } from '@windoor/locales';
import { useLanguage } from '@/i18n';
import { deviceFetch } from '@/platform/network';
import { useConnection } from '@/stores/connection';
import { endSession, useSession } from '@/stores/session';

const watchedFetch: typeof fetch = async (input, init) => {
  try {
    const response = await deviceFetch(input, init);
    useConnection.setState({ reachable: response.status < 502 });
    return response;
  } catch (error) {
    if (error instanceof TypeError) useConnection.setState({ reachable: false });
    throw error;
  }
};

/** A client that stays with one session, whoever signs in later. */
export const apiFor = ({ server, token }: { server: string; token: string | null }): Api =>
  createHttpApi({
    baseUrl: server,
    fetch: watchedFetch,
    getToken: () => token,
    getLanguage: () => LANGUAGE_TAGS[useLanguage.getState().language],
    onSignedOut: () => {
      if (token === useSession.getState().token) void endSession();
    },
  });

/** Calls the server as whoever is signed in now. */
export const api = createApi((name, input, options) => {
  const call = apiFor(useSession.getState())[name] as (...args: unknown[]) => Promise<unknown>;
  return call(input, options);
});
