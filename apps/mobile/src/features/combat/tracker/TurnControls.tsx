import {
  advanceTurn,
  findNextCombatant,
  formatCombatantName,
  isDefeated,
  redoCombatAction,
  undoCombatAction,
  type Combat,
} from '@tableside/core/combat';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  IconButton,
  MaxFontScaleContext,
  type IconButtonProps,
} from '@tableside/ui/primitives';
import { MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CombatState } from '../useCombat.ts';
import { useCombatCommand } from '../useCombatCommand.ts';

// A larger label would cut off the next combatant's name.
const MAX_FONT_SCALE = 1.2;

// A label of two lines fits the button's usual height, so the rows do not move between turns.
const styles = StyleSheet.create({ mainButton: { flex: 1, paddingVertical: 2 } });

function formatNextTurnLabel(combat: Combat): string {
  if (combat.round === 0) return 'Start fight';
  const nextCombatant = findNextCombatant(combat);
  return `Next: ${nextCombatant ? formatCombatantName(nextCombatant) : `Round ${combat.round + 1}`}`;
}

function ControlButton(props: IconButtonProps): ReactNode {
  const size = useWindowLayout().isShort ? MIN_TOUCH_SIZE : 48;
  return <IconButton variant="secondary" size={size} {...props} />;
}

interface TurnControlsProps {
  state: CombatState;
  onOpenMenu: () => void;
  onOpenLog: () => void;
}

export function TurnControls({
  state: { combat, canUndo, canRedo },
  onOpenMenu,
  onOpenLog,
}: TurnControlsProps): ReactNode {
  const { isShort } = useWindowLayout();
  const runAdvanceTurn = useCombatCommand(advanceTurn);
  const runUndo = useCombatCommand<object>(undoCombatAction);
  const runRedo = useCombatCommand<object>(redoCombatAction);
  const hasCombatants = combat.combatants.length > 0;

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      {hasCombatants && (
        <ControlButton label="Fight options" icon={Ellipsis} onPress={onOpenMenu} />
      )}
      <ControlButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={() => runUndo({})} />
      {canRedo && <ControlButton label="Redo" icon={Redo2} onPress={() => runRedo({})} />}
      {hasCombatants ? (
        <Button
          label={formatNextTurnLabel(combat)}
          variant="primary"
          trailingIcon={ChevronRight}
          disabled={combat.combatants.every(isDefeated)}
          isCompact={isShort}
          style={styles.mainButton}
          onPress={() => runAdvanceTurn({})}
        />
      ) : (
        <Button
          label="Last fight’s log"
          icon={ScrollText}
          isCompact={isShort}
          style={styles.mainButton}
          onPress={onOpenLog}
        />
      )}
    </MaxFontScaleContext>
  );
}
