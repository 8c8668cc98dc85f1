import AsyncStorage from '@react-native-async-storage/async-storage';
import { SEED } from '@windoor/client/testing';
import { renderRouter } from 'expo-router/testing-library';
import { endSession, setServer, startSession } from '@/stores/session';
import { resetServer, server } from './stand-in';

beforeEach(async () => {
  resetServer();
  await endSession();
  await AsyncStorage.clear();
  await setServer('https://windoor.test');
});

/** Starts the whole app with its real routes, signed in as one of the stand-in's users if named. */
export async function renderApp({ as, at = '/' } = {}) {
  if (as) {
    const body = { identifier: SEED.users[as].email, password: 'any' };
    await startSession(await server.connect({}).login({ body }));
  }
  return renderRouter('./src/app', { initialUrl: at });
}
