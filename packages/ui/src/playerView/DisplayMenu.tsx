import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button, Card, commonStyles, Text } from '../primitives/index.ts';
import { applyOpacity, createStyleHook } from '../theme/index.ts';
import { useControlScale } from './displayScale.ts';

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { padding: 16, backgroundColor: applyOpacity(colors.scrim, 0.66) },
  menu: { width: '100%', maxWidth: 380, padding: 20 },
}));

interface DisplayMenuProps {
  deviceName: string;
  /** Further buttons, such as the browser's full screen switch. */
  children: ReactNode;
  onLeave: () => void;
  onClose: () => void;
}

export function DisplayMenu({
  deviceName,
  children,
  onLeave,
  onClose,
}: DisplayMenuProps): ReactNode {
  const styles = useStyles();
  const scale = useControlScale();

  return (
    <View style={[StyleSheet.absoluteFill, commonStyles.center, styles.backdrop]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Card
        role="dialog"
        aria-modal
        aria-label="This device"
        style={[styles.menu, { transform: [{ scale }] }]}
      >
        <Text role="heading" variant="heading">
          {deviceName}
        </Text>
        <Text color="textMuted">If you leave, you will need the GM’s code to join again.</Text>
        {children}
        <Button label="Leave table" variant="secondaryDanger" icon={LogOut} onPress={onLeave} />
        <Button label="Back to the table" variant="primary" onPress={onClose} />
      </Card>
    </View>
  );
}
