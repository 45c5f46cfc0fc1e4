import { Text } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({ heading: { paddingTop: 8 } });

export function FormHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="accent" style={styles.heading}>
      {title}
    </Text>
  );
}
