import { createTranslators } from '../translator';
import { drawing } from './drawing';
import { figures } from './figures';
import { inbox } from './inbox';
import { leads } from './leads';
import { marketing } from './marketing';
import { orders } from './orders';
import { quotes } from './quotes';
import { shell } from './shell';
import { staff } from './staff';
import { sync } from './sync';

export const appTranslators = createTranslators({
  drawing,
  figures,
  inbox,
  leads,
  marketing,
  orders,
  quotes,
  shell,
  staff,
  sync,
});
export type AppTranslate = (typeof appTranslators)['en'];
