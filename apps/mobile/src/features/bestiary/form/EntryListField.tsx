import { FormTextField } from '@tableside/ui/forms';
import { Button, Column, commonStyles, IconButton, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  entry: { padding: 10, borderRadius, borderWidth: 1, borderColor: colors.border },
  header: { alignItems: 'flex-end' },
}));

interface EntryListFieldProps {
  /** The path of the list in the form. */
  name: string;
  /** What one entry is called: "Bonus action". */
  entryLabel: string;
  emptyEntry: { name: string } & Record<string, string>;
  maxEntryCount: number;
  /** Renders the fields after the entry's name. */
  renderFields: (entryPath: string, numberedLabel: string) => ReactNode;
}

/** Edits a list of named entries, such as actions. */
export function EntryListField({
  name,
  entryLabel,
  emptyEntry,
  maxEntryCount,
  renderFields,
}: EntryListFieldProps): ReactNode {
  const styles = useStyles();
  const { fields, append, remove, swap } = useFieldArray({ name });
  const { error } = useFormContext().getFieldState(name, useFormState({ name }));
  const listError = error?.root?.message;

  return (
    <Column>
      {fields.map(({ id }, index) => {
        const label = `${entryLabel} ${index + 1}`;
        return (
          <Column key={id} style={styles.entry}>
            <Row gap={2} style={styles.header}>
              <View style={commonStyles.fill}>
                <FormTextField name={`${name}.${index}.name`} label={`${label} name`} />
              </View>
              {index > 0 && (
                <IconButton
                  label={`Move ${label.toLowerCase()} up`}
                  icon={ArrowUp}
                  onPress={() => swap(index, index - 1)}
                />
              )}
              <IconButton
                label={`Remove ${label.toLowerCase()}`}
                icon={Trash}
                onPress={() => remove(index)}
              />
            </Row>
            {renderFields(`${name}.${index}`, label)}
          </Column>
        );
      })}
      <Button
        isCompact
        label={`Add ${entryLabel.toLowerCase()}`}
        icon={Plus}
        disabled={fields.length >= maxEntryCount}
        onPress={() => append(emptyEntry)}
      />
      {listError !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {listError}
        </Text>
      )}
    </Column>
  );
}
