import { createTranslators, LANGUAGE_TAGS } from '@windoor/locales';
import { DEFAULT_BRAND_COLOR, FONT_STACK, type Neutrals, neutrals } from '@windoor/presets/tokens';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { SYSTEM } from '../../db/database';
import { organisations } from '../../db/schema';
import { languageOfRequest } from '../errors';

const translators = createTranslators({
  tagline: ['From the first enquiry to the fitted window.', '从第一次咨询，到门窗安装到家。'],
  app: ['Store app', '门店端'],
  appHint: ['Leads, drawings, quotes and orders', '线索、画图、报价、订单'],
  console: ['Manufacturer console', '厂家后台'],
  consoleHint: ['Series, prices, production and the cockpit', '系列、价格、生产、驾驶舱'],
  site: ['Customer pages', '客户页面'],
  siteHint: ['Find a store and ask for a quote', '查找门店，预约量尺报价'],
  siteByLink: ['Open the link that your store sent you', '请打开门店发给您的链接'],
});

const colours = ({ page, surface, border, text, muted }: Neutrals) =>
  `:root{--page:${page};--surface:${surface};--border:${border};--text:${text};--muted:${muted}}`;

const STYLE = `${colours(neutrals.light)}
@media (prefers-color-scheme:dark){${colours(neutrals.darkWeb)}}
body{margin:0;background:var(--page);color:var(--text);font:16px/1.5 ${FONT_STACK}}
main{max-width:440px;margin:12vh auto 0;padding:24px}
h1{margin:12px 0 0;font-size:32px}
p{margin:0 0 28px}
p,span{color:var(--muted)}
a{display:grid;margin-top:12px;padding:16px 20px;border:1px solid var(--border);border-radius:12px;
background:var(--surface);color:inherit;text-decoration:none}
a[href]:is(:hover,:active){border-color:${DEFAULT_BRAND_COLOR}}`;

const MARK = `<svg xmlns="http://www.w3.org/2000/svg" width="56" height="56" viewBox="0 0 32 32" aria-hidden="true">
<rect width="32" height="32" rx="8" fill="${DEFAULT_BRAND_COLOR}"/>
<path d="M8 8h16v16H8zM16 8v16M8 16h8" fill="none" stroke="${neutrals.light.surface}" stroke-width="2" stroke-linejoin="round"/></svg>`;

const entrance = (title: string, hint: string, href?: string) =>
  `<a${href ? ` href="${encodeURI(href)}"` : ''}><strong>${title}</strong><span>${hint}</span></a>`;

export function hostLandingPage(app: FastifyInstance): void {
  app.get('/favicon.ico', (_request, reply) => reply.type('image/svg+xml').send(MARK));
  app.get('/', async (request, reply) => {
    const t = translators[languageOfRequest(request)];
    const [first, second] = await app.database.transaction(SYSTEM, (tx) =>
      tx
        .select({ slug: organisations.slug })
        .from(organisations)
        .where(eq(organisations.type, 'manufacturer'))
        .limit(2),
    );
    // Where several manufacturers share the installation, the page favours none of them.
    const chooser = first && !second ? `/m/${first.slug}` : undefined;
    return reply.type('text/html; charset=utf-8').header('vary', 'accept-language')
      .send(`<!doctype html>
<html lang="${LANGUAGE_TAGS[t.language]}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Windoor</title><style>${STYLE}</style>
<main>${MARK}<h1>Windoor</h1><p>${t('tagline')}</p>
${entrance(t('app'), t('appHint'), '/app')}
${entrance(t('console'), t('consoleHint'), '/console')}
${entrance(t('site'), t(chooser ? 'siteHint' : 'siteByLink'), chooser)}
</main></html>`);
  });
}
