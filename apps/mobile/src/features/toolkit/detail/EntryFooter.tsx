import type { DocumentHandout } from '@tableside/core/handouts';
import { setPin } from '@tableside/core/toolkit';
import {
  Button,
  Column,
  commonStyles,
  IconButton,
  MaxFontScaleContext,
  Row,
} from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import Dices from 'lucide-react-native/icons/dices';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand, useWorkspace } from '../../../hooks/index.ts';
import { MatchingHandoutControls } from '../../handouts/HandoutControls.tsx';
import { useShowHandout } from '../../handouts/useShowHandout.ts';
import { ShareHandoutButton } from '../../session/sharing/ShareHandoutButton.tsx';
import { usePinnedIds } from '../entryHooks.ts';

const MAX_FONT_SCALE = 1.3;

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 } });

function PinButton({ entryId }: { entryId: string }): ReactNode {
  const { system } = useWorkspace();
  const runSetPin = useCommand(setPin);
  const isPinned = usePinnedIds()?.includes(entryId) ?? false;

  return (
    <IconButton
      label={isPinned ? 'Unpin' : 'Pin'}
      icon={isPinned ? PinOff : Pin}
      variant="secondary"
      size={48}
      onPress={() => runSetPin({ system, entryId, isPinned: !isPinned })}
    />
  );
}

interface EntryFooterProps {
  entryId: string;
  /** Null disables "Send to display". */
  handout: DocumentHandout | null;
  rollAction?: { label: string; onPress: () => void };
}

/** An entry's main actions, and the buttons of its handout for as long as that is shown. */
export function EntryFooter({ entryId, handout, rollAction }: EntryFooterProps): ReactNode {
  const showHandout = useShowHandout();

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <Column style={commonStyles.fill}>
        {handout && <MatchingHandoutControls title={handout.title} />}
        <Row gap={6}>
          <PinButton entryId={entryId} />
          {handout && <ShareHandoutButton createHandout={() => handout} />}
          <Button
            label="Send to display"
            icon={Cast}
            variant={rollAction ? 'secondary' : 'primary'}
            disabled={handout === null}
            style={styles.button}
            onPress={() => handout && showHandout(handout)}
          />
          {rollAction && (
            <Button {...rollAction} icon={Dices} variant="primary" style={styles.button} />
          )}
        </Row>
      </Column>
    </MaxFontScaleContext>
  );
}
