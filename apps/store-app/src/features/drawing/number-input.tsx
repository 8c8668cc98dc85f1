import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '@/i18n';
import { Input } from '@/ui';
import type { Edit, Editor, Field } from './use-editor';

const TYPING_PAUSE_MS = 700;

interface Props {
  editor: Editor;
  field: Field;
  label: string;
  value: number;
  suffix?: string;
  apply: (value: number) => Edit;
}

/** Reads digits, full-width ones too. Anything else is NaN, which every rule refuses. */
function wholeNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Applies each keystroke at once, but complains only after a pause: 18 is on the way to 1800. */
export function NumberInput({ editor, field, label, value, suffix, apply }: Props) {
  const t = useT();
  const rejection = editor.rejections[field];
  const [pausedOn, setPausedOn] = useState<typeof rejection>();

  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(rejection), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [rejection]);

  return (
    <Input
      label={label}
      value={rejection?.text ?? String(value)}
      onChange={(text) => editor.type(field, text, apply(wholeNumber(text)))}
      onBlur={editor.endGesture}
      error={rejection && rejection === pausedOn ? t.explain(rejection.refusal) : undefined}
      suffix={suffix}
      keyboardType="number-pad"
      selectTextOnFocus
      style={styles.column}
    />
  );
}

const styles = StyleSheet.create({ column: { flex: 1, alignSelf: 'flex-start' } });
