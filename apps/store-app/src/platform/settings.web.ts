import { translator } from '@/i18n';
import { toast } from '@/ui/toast';

/** A page cannot open the browser's settings, so it says where they are. */
export function openSettings(): Promise<void> {
  toast.info(translator()('shell.browserSettings'));
  return Promise.resolve();
}
