import {
  startTransition,
  type SubmitEvent,
  useActionState,
  useEffect,
  useRef,
  useState,
} from 'react';

/**
 * Ties a form to a server action. Without scripts the form posts by itself. With them, a lost
 * connection leaves the form as it was typed and sets `unreachable`, in place of an error page.
 */
export function useFormAction<State extends object>(
  action: (previous: Awaited<State>, form: FormData) => Promise<State>,
  initial: Awaited<State>,
) {
  const [posted, post] = useActionState(action, initial);
  const [answered, setAnswered] = useState<State>();
  const [progress, setProgress] = useState<'idle' | 'busy' | 'unreachable'>('idle');
  const ref = useRef<HTMLFormElement>(null);

  // On a phone the refused field is often above the screen.
  useEffect(() => {
    ref.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [answered]);

  function onSubmit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const form = new FormData(event.currentTarget);
    setProgress('busy');
    startTransition(async () => {
      try {
        setAnswered(await action(initial, form));
        setProgress('idle');
      } catch {
        setProgress('unreachable');
      }
    });
  }

  return {
    formProps: { ref, action: post, onSubmit, noValidate: true },
    state: answered ?? posted,
    busy: progress === 'busy',
    unreachable: progress === 'unreachable',
  };
}
