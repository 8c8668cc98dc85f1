import type { Storefront } from '@windoor/contract';
import { LANGUAGE_NAMES, LANGUAGE_TAGS } from '@windoor/locales';
import { Button } from '@windoor/web-ui/button';
import { Theme } from '@windoor/web-ui/theme';
import { Grid2x2, Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { getTranslator } from '../lib/language';
import { switchLanguage } from '../lib/switch-language';

interface FrameProps {
  brand?: Storefront['brand'];
  /** Stands on the brand's tint, above the content. */
  hero: ReactNode;
  children?: ReactNode;
}

const COLUMN = 'mx-auto w-full max-w-2xl px-4';

/** Every page: the brand's colours, a sticky header, a hero and one column. */
export async function Frame({ brand, hero, children }: FrameProps) {
  const t = await getTranslator();
  const otherLanguage = t.language === 'en' ? 'zh' : 'en';
  return (
    <>
      <Theme brandColor={brand?.brandColor} />
      <header className="bg-surface sticky top-0 z-10 border-b">
        <div className={`${COLUMN} flex h-14 items-center gap-2.5`}>
          {brand?.logoUrl ? (
            <img src={brand.logoUrl} alt="" className="h-8 max-w-24 object-contain" />
          ) : (
            <Grid2x2
              aria-hidden
              className="rounded-control bg-accent text-on-accent size-8 p-1.5"
            />
          )}
          <p className="flex-1 truncate font-bold">{brand?.name ?? t('common.productName')}</p>
          <form action={switchLanguage.bind(null, otherLanguage)} className="-mr-3">
            <Button type="submit" variant="ghost" lang={LANGUAGE_TAGS[otherLanguage]}>
              <Languages aria-hidden />
              {LANGUAGE_NAMES[otherLanguage]}
            </Button>
          </form>
        </div>
      </header>
      <main>
        <div className="bg-tint">
          <div className={`${COLUMN} py-7 sm:py-12`}>{hero}</div>
        </div>
        <div className={`${COLUMN} flex flex-col gap-5 pt-5 pb-10`}>{children}</div>
      </main>
    </>
  );
}
