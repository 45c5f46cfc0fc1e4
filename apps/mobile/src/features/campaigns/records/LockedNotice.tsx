import { Notice } from '@tableside/ui/primitives';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAccessStatus } from '../../unlock/accessStatus.ts';

/** Renders nothing until the trial has expired. */
export function LockedNotice({ style }: Pick<ViewProps, 'style'>): ReactNode {
  if (useAccessStatus().kind !== 'expired') return null;
  return (
    <View style={style}>
      <Notice
        level="warning"
        icon={Lock}
        message="Your trial has ended. Everything stays readable; unlock to add or edit."
      />
    </View>
  );
}
