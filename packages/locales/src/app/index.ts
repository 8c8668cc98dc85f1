import { createTranslators } from '../translator';
import { drawing } from './drawing';
import { leads } from './leads';
import { orders } from './orders';
import { quotes } from './quotes';
import { sales } from './sales';
import { shell } from './shell';
import { staff } from './staff';
import { sync } from './sync';

export const appTranslators = createTranslators({
  drawing,
  leads,
  orders,
  quotes,
  sales,
  shell,
  staff,
  sync,
});
export type AppTranslate = (typeof appTranslators)['en'];
