import type { RefusalCode } from '@windoor/domain';
import type { Message } from '../../messages';
import { accountRefusals } from './account';
import { catalogueRefusals } from './catalogue';
import { designRefusals } from './design';
import { generalRefusals } from './general';
import { leadRefusals } from './lead';
import { marketingRefusals } from './marketing';
import { orderRefusals } from './order';
import { quoteRefusals } from './quote';

export const refusals: Record<RefusalCode, Message> = {
  ...generalRefusals,
  ...accountRefusals,
  ...designRefusals,
  ...catalogueRefusals,
  ...leadRefusals,
  ...quoteRefusals,
  ...orderRefusals,
  ...marketingRefusals,
};
