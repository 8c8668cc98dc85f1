import { LANGUAGE_NAMES, LANGUAGES } from '@windoor/locales';
import { useLanguage } from '@/i18n';
import { Chips } from './chips';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSwitch() {
  const { language, setLanguage } = useLanguage();
  return <Chips wrap options={OPTIONS} value={language} onChange={setLanguage} />;
}
