import type { FormField, FormSection } from '@tableside/core/gameSystems';
import { FormChoiceField, FormNumberField, FormTextField } from '@tableside/ui/forms';
import { Text } from '@tableside/ui/primitives';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  fullCell: { width: '100%' },
});

function GeneratedField({ field, name }: { field: FormField; name: string }): ReactNode {
  switch (field.kind) {
    case 'text':
      return <FormTextField name={name} label={field.label} autoCapitalize="words" />;
    case 'multilineText':
      return <FormTextField multiline name={name} label={field.label} />;
    case 'integer':
      return <FormNumberField name={name} label={field.label} />;
    case 'modifier':
      return <FormNumberField isSigned name={name} label={field.label} />;
    case 'choice':
      return <FormChoiceField name={name} label={field.label} options={field.options} />;
  }
}

interface GeneratedFieldsProps {
  sections: readonly FormSection[];
  /** The path in the form of the object that `sections` describe. */
  basePath: string;
}

/** Renders the form that a game system declares. */
export function GeneratedFields({ sections, basePath }: GeneratedFieldsProps): ReactNode {
  // Three number fields share a row. Fewer do with larger text, so that their labels do not wrap.
  const { fontScale } = useWindowDimensions();
  const numberCellStyle: ViewStyle = {
    flexBasis: `${30 * fontScale}%`,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
  };

  return sections.map(({ title, fields }) => (
    <Fragment key={title}>
      {title !== null && (
        <Text role="heading" variant="overline" color="accent">
          {title}
        </Text>
      )}
      <View style={styles.grid}>
        {fields.map((field) => {
          const isNumber = field.kind === 'integer' || field.kind === 'modifier';
          return (
            <View key={field.path} style={isNumber ? numberCellStyle : styles.fullCell}>
              <GeneratedField field={field} name={`${basePath}.${field.path}`} />
            </View>
          );
        })}
      </View>
    </Fragment>
  ));
}
