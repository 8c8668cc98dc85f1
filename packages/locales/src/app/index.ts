import { createTranslators } from '../translator';
import { drawing } from './drawing';
import { inbox } from './inbox';
import { leads } from './leads';
import { marketing } from './marketing';
import { orders } from './orders';
import { quotes } from './quotes';
import { sales } from './sales';
import { shell } from './shell';
import { staff } from './staff';
import { sync } from './sync';

export const appTranslators = createTranslators({
  drawing,
  inbox,
  leads,
  marketing,
  orders,
  quotes,
  sales,
  shell,
  staff,
  sync,
});
export type AppTranslate = (typeof appTranslators)['en'];
