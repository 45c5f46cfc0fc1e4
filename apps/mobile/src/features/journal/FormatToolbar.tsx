import { IconButton, type IconComponent } from '@tableside/ui/primitives';
import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { OnChangeStateEvent } from 'react-native-enriched-html';

const FORMATS = [
  { key: 'h1', method: 'toggleH1', label: 'Heading', icon: Heading1 },
  { key: 'h2', method: 'toggleH2', label: 'Subheading', icon: Heading2 },
  { key: 'bold', method: 'toggleBold', label: 'Bold', icon: Bold },
  { key: 'italic', method: 'toggleItalic', label: 'Italic', icon: Italic },
  { key: 'unorderedList', method: 'toggleUnorderedList', label: 'Bulleted list', icon: List },
  { key: 'orderedList', method: 'toggleOrderedList', label: 'Numbered list', icon: ListOrdered },
  { key: 'blockQuote', method: 'toggleBlockQuote', label: 'Quote', icon: Quote },
] as const satisfies { key: string; method: string; label: string; icon: IconComponent }[];

export type ToggleMethod = (typeof FORMATS)[number]['method'];

const styles = StyleSheet.create({
  toolbar: { flexGrow: 1, flexShrink: 1, maxWidth: 400 },
  buttons: { flexGrow: 1, gap: 4 },
  button: { flexGrow: 1 },
});

interface FormatToolbarProps {
  /** The formats at the selection, or null before the editor has reported them. */
  formatState: OnChangeStateEvent | null;
  onToggle: (method: ToggleMethod) => void;
}

export function FormatToolbar({ formatState, onToggle }: FormatToolbarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Formatting"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.buttons}
    >
      {FORMATS.map(({ key, method, label, icon }) => {
        const isActive = formatState?.[key].isActive ?? false;
        return (
          <IconButton
            key={key}
            role="switch"
            aria-checked={isActive}
            label={label}
            icon={icon}
            variant={isActive ? 'primary' : 'secondary'}
            disabled={formatState?.[key].isBlocking}
            style={styles.button}
            onPress={() => onToggle(method)}
          />
        );
      })}
    </ScrollView>
  );
}
