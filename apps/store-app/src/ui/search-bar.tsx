import { MIN_TOUCH_TARGET, radius, space } from '@windoor/presets/tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput } from 'react-native';
import { useT } from '@/i18n';
import { fontFamily, useTheme } from '@/theme';
import { IconButton } from './button';
import { Row } from './row';

interface SearchBarProps {
  value: string;
  onChange: (text: string) => void;
  placeholder: string;
}

export function SearchBar({ value, onChange, placeholder }: SearchBarProps) {
  const t = useT();
  const theme = useTheme();
  return (
    <Row style={[styles.bar, { backgroundColor: theme.surface, borderColor: theme.border }]}>
      <Search size={18} color={theme.muted} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={theme.muted}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: theme.text }]}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('shell.clear')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: 1, borderRadius: radius.card, paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    fontSize: 16,
    fontFamily,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
