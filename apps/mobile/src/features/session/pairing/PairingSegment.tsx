import { ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { Column, commonStyles } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InitiativeRequestRow } from '../InitiativeRequestRow.tsx';
import { DeviceList } from './DeviceList.tsx';
import { EndSessionButton } from './EndSessionButton.tsx';
import { InvitationPanel } from './InvitationPanel.tsx';

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });

export function PairingSegment(): ReactNode {
  const { isWide, isShort } = useWindowLayout();
  const isSideBySide = isWide || isShort;

  return (
    <ScrollArea>
      <Column gap={12} style={isSideBySide && styles.sideBySide}>
        <View style={isSideBySide && commonStyles.fill}>
          <InvitationPanel />
        </View>
        <Column gap={12} style={isSideBySide && commonStyles.fill}>
          <DeviceList />
          <InitiativeRequestRow />
          <EndSessionButton />
        </Column>
      </Column>
    </ScrollArea>
  );
}
