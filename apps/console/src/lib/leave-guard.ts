import { useEffect } from 'react';
import { useT } from './i18n';

const questions = new Set<() => boolean>();

/** Asks, if a form on screen has unsaved changes. Call it before navigating from code. */
export const mayLeave = (): boolean => [...questions].every((ask) => ask());

/** While `unsaved`, asks before a link is followed, Back is pressed or the tab is closed. */
export function useLeaveGuard(unsaved: boolean): void {
  const question = useT()('shell.discardChanges');
  useEffect(() => {
    if (!unsaved) return undefined;
    const ask = () => window.confirm(question);
    const listening = new AbortController();
    const { signal } = listening;
    questions.add(ask);
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    document.addEventListener(
      'click',
      (event) => {
        const isLink = event.target instanceof Element && event.target.closest('a[href]');
        if (isLink && !ask()) event.preventDefault();
      },
      { signal, capture: true },
    );
    if ('navigation' in window) {
      window.navigation.addEventListener(
        'navigate',
        (event) => {
          if (event.navigationType === 'traverse' && event.cancelable && !ask())
            event.preventDefault();
        },
        { signal },
      );
    }
    return () => {
      questions.delete(ask);
      listening.abort();
    };
  }, [unsaved, question]);
}
