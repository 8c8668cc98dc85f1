import { createTranslators } from '../translator';

export const siteTranslators = createTranslators({});
export type SiteTranslate = (typeof siteTranslators)['en'];
