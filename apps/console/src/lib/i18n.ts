import { type Language, languageOf } from '@windoor/locales';
import { type ConsoleTranslate, consoleTranslators } from '@windoor/locales/console';
import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'windoor.console.language';
const listeners = new Set<() => void>();

/** The chosen language, or else the browser's. */
export const getLanguage = (): Language =>
  languageOf(localStorage.getItem(STORAGE_KEY) ?? navigator.language);

export function setLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useT = (): ConsoleTranslate =>
  consoleTranslators[useSyncExternalStore(subscribe, getLanguage, (): Language => 'en')];
