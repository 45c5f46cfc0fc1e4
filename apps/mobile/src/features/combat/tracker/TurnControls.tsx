import {
  advanceTurn,
  findNextCombatant,
  formatCombatantName,
  isDefeated,
  redoCombatAction,
  undoCombatAction,
  type Combat,
} from '@tableside/core/combat';
import {
  Button,
  commonStyles,
  IconButton,
  MaxFontScaleContext,
  type IconButtonProps,
} from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { CombatState } from '../useCombat.ts';
import { useCombatCommand } from '../useCombatCommand.ts';

// A larger label would cut off the next combatant's name.
const MAX_FONT_SCALE = 1.2;

function formatNextTurnLabel(combat: Combat): string {
  if (combat.round === 0) return 'Start fight';
  const nextCombatant = findNextCombatant(combat);
  return `Next: ${nextCombatant ? formatCombatantName(nextCombatant) : `Round ${combat.round + 1}`}`;
}

function FooterButton(props: IconButtonProps): ReactNode {
  return <IconButton variant="secondary" size={48} {...props} />;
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
  const runAdvanceTurn = useCombatCommand(advanceTurn);
  const runUndo = useCombatCommand<object>(undoCombatAction);
  const runRedo = useCombatCommand<object>(redoCombatAction);
  const hasCombatants = combat.combatants.length > 0;

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      {hasCombatants && <FooterButton label="Fight options" icon={Ellipsis} onPress={onOpenMenu} />}
      <FooterButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={() => runUndo({})} />
      {canRedo && <FooterButton label="Redo" icon={Redo2} onPress={() => runRedo({})} />}
      {hasCombatants ? (
        <Button
          label={formatNextTurnLabel(combat)}
          variant="primary"
          trailingIcon={ChevronRight}
          disabled={combat.combatants.every(isDefeated)}
          style={commonStyles.fill}
          onPress={() => runAdvanceTurn({})}
        />
      ) : (
        <Button
          label="Last fight’s log"
          icon={ScrollText}
          style={commonStyles.fill}
          onPress={onOpenLog}
        />
      )}
    </MaxFontScaleContext>
  );
}
