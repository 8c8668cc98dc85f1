import {
  type Design,
  type Divider,
  type History,
  record,
  redo,
  type Refusal,
  RefusalError,
  startHistory,
  undo,
} from '@windoor/domain';
import { useState } from 'react';
import { useT } from '@/i18n';
import { toast } from '@/ui';
import type { Sketch } from './sketch';

export type Field = 'widthMm' | 'heightMm' | 'w' | 'h' | 'qty' | 'room';
export type Edit = (sketch: Sketch) => Sketch;

/** Text that could not be applied. It stays in its field until it is corrected. */
type Rejections = Partial<Record<Field, { text: string; refusal: Refusal }>>;

export const onDesign =
  (change: (design: Design) => Design): Edit =>
  (sketch) => ({ ...sketch, design: change(sketch.design) });

export type Editor = ReturnType<typeof useEditor>;

export function useEditor(start: Sketch, onChange: (sketch: Sketch) => void) {
  const t = useT();
  const [history, setHistory] = useState(() => startHistory(start));
  const [rejections, setRejections] = useState<Rejections>({});
  const [chosenPane, setChosenPane] = useState(0);
  const [divider, setDivider] = useState<Divider>();
  const sketch = history.present;

  function moveTo(next: History<Sketch>) {
    setHistory(next);
    setDivider(undefined);
    onChange(next.present);
  }

  function attempt(edit: Edit, gesture?: string): Refusal | null {
    try {
      moveTo(record(history, edit, gesture));
      return null;
    } catch (error) {
      if (error instanceof RefusalError) return error.refusal;
      throw error;
    }
  }

  function travel(step: typeof undo) {
    moveTo(step(history));
    setRejections({});
  }

  const forgetPaneSizes = () => setRejections(({ w, h, ...others }) => others);

  return {
    sketch,
    rejections,
    hasRejections: Object.values(rejections).some(Boolean),
    paneIndex: Math.min(chosenPane, sketch.design.panes.length - 1),
    divider,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => travel(undo),
    redo: () => travel(redo),
    endGesture: () => setHistory((current) => ({ ...current, gesture: undefined })),
    edit: (edit: Edit, gesture?: string) => {
      const refusal = attempt(edit, gesture);
      if (refusal) toast.error(t.explain(refusal));
      else forgetPaneSizes();
    },
    type: (field: Field, text: string, edit: Edit) => {
      const refusal = attempt(edit, field);
      // A refused 7000 must not leave behind the 700 that it passed through.
      if (refusal && history.gesture === field) moveTo({ ...undo(history), future: [] });
      setRejections({ ...rejections, [field]: refusal ? { text, refusal } : undefined });
    },
    selectPane: (index: number) => {
      setChosenPane(index);
      setDivider(undefined);
      setHistory((current) => ({ ...current, gesture: undefined }));
      forgetPaneSizes();
    },
    selectDivider: (chosen: Divider) => {
      setDivider(chosen);
      forgetPaneSizes();
    },
  };
}
