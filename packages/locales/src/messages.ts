export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, for a language switch. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', zh: '简体中文' };
export const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', zh: 'zh-CN' };

/** One message in both languages, so that neither can be forgotten. */
export type Message = readonly [en: string, zh: string];

/** A key that ends in `_one` or `_other` is chosen by the `count` parameter. */
export interface Messages {
  readonly [key: string]: Message | Messages;
}

export const defineMessages = <T extends Messages>(messages: T): T => messages;

export const languageOf = (tag: string | null | undefined): Language =>
  tag?.toLowerCase().startsWith('zh') ? 'zh' : 'en';
