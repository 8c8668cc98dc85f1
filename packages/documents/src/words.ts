import type { Translate } from '@windoor/locales';

/** Any client's translator, of which a document uses only the shared messages. */
export interface Words extends Pick<Translate, 'language'> {
  (...message: Parameters<Translate>): string;
}
