import { Notice } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccessStatus } from '../../unlock/accessStatus.ts';

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});

/** Renders nothing until the trial has expired. */
export function LockedNotice(): ReactNode {
  if (useAccessStatus().kind !== 'expired') return null;
  return (
    <View style={styles.container}>
      <Notice
        level="warning"
        icon={Lock}
        message="Your trial has ended. Everything stays readable; unlock to add or edit."
      />
    </View>
  );
}
