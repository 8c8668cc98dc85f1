import { createTranslators } from '../translator';
import { notice, order, quote } from './quote';
import { chooser, enquiry, store } from './store';

export const siteTranslators = createTranslators({ chooser, enquiry, notice, order, quote, store });
export type SiteTranslate = (typeof siteTranslators)['en'];
