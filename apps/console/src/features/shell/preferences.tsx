import { LANGUAGE_NAMES, LANGUAGE_TAGS } from '@windoor/locales';
import { Button } from '@windoor/web-ui/button';
import { Languages, Moon, Sun } from 'lucide-react';
import { useTheme } from 'next-themes';
import { setLanguage, useT } from '@/lib/i18n';

export function Preferences() {
  const t = useT();
  const { resolvedTheme, setTheme } = useTheme();
  const isDark = resolvedTheme === 'dark';
  const other = t.language === 'en' ? 'zh' : 'en';
  return (
    <div className="flex">
      <Button
        variant="ghost"
        className="px-3 font-medium"
        lang={LANGUAGE_TAGS[other]}
        onClick={() => setLanguage(other)}
      >
        <Languages aria-hidden />
        {LANGUAGE_NAMES[other]}
      </Button>
      <Button
        variant="ghost"
        size="icon"
        aria-label={t(isDark ? 'shell.lightTheme' : 'shell.darkTheme')}
        onClick={() => setTheme(isDark ? 'light' : 'dark')}
      >
        {isDark ? <Sun aria-hidden /> : <Moon aria-hidden />}
      </Button>
    </div>
  );
}
