import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';

// What uuid and ky expect of a browser, and Hermes lacks.
const globals: { crypto?: { getRandomValues?: unknown } } = globalThis;
globals.crypto ??= {};
globals.crypto.getRandomValues ??= getRandomValues;

const signals: Partial<AbortSignal> = AbortSignal.prototype;
signals.throwIfAborted ??= function (this: AbortSignal) {
  if (this.aborted) throw Object.assign(new Error('Aborted'), { name: 'AbortError' });
};
