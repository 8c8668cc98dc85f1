import type { Refusal } from '@windoor/domain';
import { createInstance, type ResourceKey } from 'i18next';
import { type Language, LANGUAGES, type Message, type Messages } from './messages';
import { sharedMessages } from './shared';

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type MessageKey<T> = {
  [Key in keyof T & string]: T[Key] extends Message
    ? WithoutPlural<Key>
    : `${Key}.${MessageKey<T[Key]>}`;
}[keyof T & string];

/** Translates the given messages and the shared ones. Parameters are inserted as plain text. */
export interface Translate<T = unknown> {
  (
    key: MessageKey<T> | MessageKey<typeof sharedMessages>,
    params?: Record<string, string | number>,
  ): string;
  language: Language;
  /** The sentence for a refusal. */
  explain: (refusal: Refusal) => string;
}

const isMessage = (entry: Message | Messages): entry is Message => Array.isArray(entry);

function inLanguage(entry: Message | Messages, language: Language): ResourceKey {
  if (isMessage(entry)) return entry[language === 'en' ? 0 : 1];
  return Object.fromEntries(
    Object.entries(entry).map(([key, child]) => [key, inLanguage(child, language)]),
  );
}

export function createTranslators<T extends Messages>(messages: T): Record<Language, Translate<T>> {
  const translators = LANGUAGES.map((language) => {
    const i18n = createInstance();
    void i18n.init({
      lng: language,
      resources: {
        [language]: { translation: inLanguage({ ...sharedMessages, ...messages }, language) },
      },
      interpolation: { escapeValue: false },
      initAsync: false,
    });
    const translate = (key: string, params: Record<string, string | number> = {}) =>
      i18n.t(key, {
        replace: params,
        count: typeof params.count === 'number' ? params.count : undefined,
      });
    const explain = ({ code, params }: Refusal) => translate(`refusals.${code}`, params);
    return [language, Object.assign(translate, { language, explain })];
  });
  return Object.fromEntries(translators) as Record<Language, Translate<T>>;
}
