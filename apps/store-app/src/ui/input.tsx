import { space } from '@windoor/presets/tokens';
import type { ReactNode, Ref } from 'react';
import {
  type TextInput as NativeInput,
  type TextInputProps,
  View,
  type ViewProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { DayPicker, type DayPickerProps } from '@/platform/day-picker';
import { Text } from './text';

type NativeProps = Pick<
  TextInputProps,
  | 'keyboardType'
  | 'multiline'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoFocus'
  | 'placeholder'
  | 'maxLength'
  | 'selectTextOnFocus'
>;

export interface InputProps extends NativeProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  hint?: string;
  /** A unit, such as mm. */
  suffix?: string;
  secure?: boolean;
  onSubmit?: () => unknown;
  onBlur?: () => void;
  style?: ViewProps['style'];
  ref?: Ref<NativeInput>;
}

interface FieldFrameProps extends Pick<InputProps, 'error' | 'hint' | 'style'> {
  /** Names a group of choices. A text field has its own label. */
  label?: string;
  children: ReactNode;
}

/** Puts a field's error, or else its hint, right below it. */
export function FieldFrame({ label, error, hint, style, children }: FieldFrameProps) {
  return (
    <View role={label ? 'group' : undefined} aria-label={label} style={[{ gap: space.xs }, style]}>
      {!!label && (
        <Text variant="label" muted>
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="caption" tone="red">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" muted>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function Input(props: InputProps) {
  const { label, onChange, error, hint, suffix, secure, onSubmit, style, ...native } = props;
  return (
    <FieldFrame error={error} hint={hint} style={style}>
      <TextInput
        {...(secure && { secureTextEntry: true, autoCapitalize: 'none' })}
        selectTextOnFocus={
          native.keyboardType === 'number-pad' || native.keyboardType === 'decimal-pad'
        }
        {...native}
        mode="outlined"
        label={label}
        aria-label={label}
        onChangeText={onChange}
        onSubmitEditing={() => void onSubmit?.()}
        error={!!error}
        right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
        contentStyle={[{ minWidth: 0 }, native.multiline && { minHeight: 96 }]}
      />
    </FieldFrame>
  );
}

export type DateInputProps = Omit<DayPickerProps, 'invalid'> & Pick<InputProps, 'error' | 'hint'>;

export function DateInput({ error, hint, ...picker }: DateInputProps) {
  return (
    <FieldFrame error={error} hint={hint}>
      <DayPicker {...picker} invalid={!!error} />
    </FieldFrame>
  );
}
