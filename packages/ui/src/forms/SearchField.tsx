import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, TextBox } from '../primitives/index.ts';

const styles = StyleSheet.create({ clearButton: { backgroundColor: 'transparent' } });

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onChangeText={onChangeQuery}
      leading={<Icon icon={Search} size={18} color="textMuted" />}
      trailing={
        query !== '' && (
          <IconButton
            label="Clear search"
            icon={X}
            style={styles.clearButton}
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}
