import { common } from './common';
import { drawings } from './drawings';
import { figures } from './figures';
import { leadFiles } from './lead-files';
import { production } from './production';
import { quoteSheet } from './quote-sheet';
import { refusals } from './refusals';
import { terms } from './terms';

/** What every client, document and the server can say. */
export const sharedMessages = {
  common,
  drawings,
  figures,
  leadFiles,
  production,
  quoteSheet,
  refusals,
  terms,
};
