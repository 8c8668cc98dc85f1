import { createStandIn } from '@windoor/client/testing';
import { appTranslators } from '@windoor/locales/app';

/** The in-memory server that the app talks to in these tests. */
export let server = createStandIn(appTranslators.en.explain);

export function resetServer() {
  server = createStandIn(appTranslators.en.explain);
}
