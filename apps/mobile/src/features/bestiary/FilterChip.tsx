import { formatCount } from '@tableside/core/text';
import { Sheet } from '@tableside/ui/layout';
import { Button, Chip, commonStyles, Row } from '@tableside/ui/primitives';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({ options: { rowGap: 0 } });

interface FilterChipProps {
  label: string;
  options: readonly string[];
  values: readonly string[];
  matchCount: number;
  matchNoun?: string;
  onChange: (values: string[]) => void;
}

/** A chip that opens a sheet, in which any number of `options` can be chosen. */
export function FilterChip({
  label,
  options,
  values,
  matchCount,
  matchNoun = 'monster',
  onChange,
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function toggleOption(option: string): void {
    onChange(
      values.includes(option) ? values.filter((value) => value !== option) : [...values, option],
    );
  }

  return (
    <>
      <Chip
        label={label}
        detail={values.length > 1 ? `(${values.length})` : values[0]}
        icon={ChevronDown}
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          footer={
            <>
              <Button label="Clear" disabled={values.length === 0} onPress={() => onChange([])} />
              <Button
                label={`Show ${formatCount(matchCount, matchNoun)}`}
                variant="primary"
                style={commonStyles.fill}
                onPress={closeSheet}
              />
            </>
          }
          onClose={closeSheet}
        >
          <Row wraps gap={6} style={styles.options}>
            {options.map((option) => (
              <Chip
                key={option}
                role="checkbox"
                label={option}
                aria-checked={values.includes(option)}
                isSelected={values.includes(option)}
                onPress={() => toggleOption(option)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
