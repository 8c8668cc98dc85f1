import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Language, languageOf } from '@windoor/locales';
import { type AppTranslate, appTranslators } from '@windoor/locales/app';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

const KEY = 'language';

/** The device's language, until the user picks one. */
export const useLanguage = create<{ language: Language; setLanguage: (to: Language) => void }>(
  (set) => ({
    language: languageOf(getLocales()[0].languageTag),
    setLanguage: (language) => {
      set({ language });
      void AsyncStorage.setItem(KEY, language);
    },
  }),
);

export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(KEY);
  if (chosen) useLanguage.setState({ language: languageOf(chosen) });
}

export const useT = (): AppTranslate => appTranslators[useLanguage((state) => state.language)];

/** For code outside components. */
export const translator = (): AppTranslate => appTranslators[useLanguage.getState().language];
