import { Column, Text } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useConditionRules } from './useConditionRules.ts';

/** Renders nothing for a condition that the GM made up. */
export function ConditionRulesText({
  name,
  style,
}: {
  name: string;
  style?: ViewProps['style'];
}): ReactNode {
  const definition = useConditionRules().find((condition) => condition.name === name);
  if (!definition) return null;

  return (
    <Column gap={4} style={style}>
      {definition.rules.map((rule) => (
        <Text key={rule} variant="caption" color="textMuted">
          {rule}
        </Text>
      ))}
    </Column>
  );
}
