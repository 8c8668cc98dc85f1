import { createTranslators } from '../translator';
import { catalogue } from './catalogue';
import { orders } from './orders';
import { shell } from './shell';
import { stores } from './stores';

export const consoleTranslators = createTranslators({
  catalogue,
  orders,
  shell,
  stores,
});
export type ConsoleTranslate = (typeof consoleTranslators)['en'];
