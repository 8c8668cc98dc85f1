import DateTimePicker from '@react-native-community/datetimepicker';
import type { Day } from '@windoor/domain';
import { LANGUAGE_TAGS } from '@windoor/locales';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useT } from '@/i18n';

export interface DayPickerProps {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
  min?: Day;
  invalid: boolean;
}

export function DayPicker({ label, value, onChange, min, invalid }: DayPickerProps) {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ?? ''}
        onPress={() => setOpen(!open)}
      >
        <View pointerEvents="none">
          <TextInput mode="outlined" label={label} value={value ?? ''} error={invalid} readOnly />
        </View>
      </Pressable>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={LANGUAGE_TAGS[t.language]}
          value={value ? parseISO(value) : new Date()}
          minimumDate={min ? parseISO(min) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(lightFormat(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </View>
  );
}
