import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmHost } from './confirm';
import { ToastHost } from './toast';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Questions and toasts. A sheet covers everything else, so it mounts its own, which takes over. */
export function Overlays() {
  const id = useId();
  const isTop = useLayers(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!isTop) return null;
  return (
    <>
      <ConfirmHost />
      <ToastHost />
    </>
  );
}
