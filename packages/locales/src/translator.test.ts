import { REFUSAL_KINDS } from '@windoor/domain';
import { expect, it } from 'vitest';
import { LANGUAGES, languageOf } from './messages';
import { createTranslators } from './translator';

const t = createTranslators({
  greeting: ['Hello, {{name}}', '{{name}}，您好'],
  windows_one: ['{{count}} window', '{{count}} 樘'],
  windows_other: ['{{count}} windows', '{{count}} 樘'],
});

it('chooses the plural by count', () => {
  expect([1, 2].map((count) => t.en('windows', { count }))).toEqual(['1 window', '2 windows']);
  expect(t.zh('windows', { count: 1 })).toBe('1 樘');
});

it.each(['<b>&', '$t(common.save)', '{{name}}', '$&'])('inserts %j as plain text', (name) => {
  expect(t.en('greeting', { name })).toBe(`Hello, ${name}`);
});

it.each(LANGUAGES)('has a sentence for every refusal in %s', (language) => {
  const unworded = Object.keys(REFUSAL_KINDS).filter((code) =>
    t[language].explain({ code }).includes(code),
  );
  expect(unworded).toEqual([]);
});

it('speaks Chinese to any Chinese device and English to the rest', () => {
  expect(['zh-Hans-CN', 'ZH-tw', 'fr', null].map(languageOf)).toEqual(['zh', 'zh', 'en', 'en']);
});
