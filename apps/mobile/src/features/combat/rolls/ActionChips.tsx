import { performAction } from '@tableside/core/combat';
import type { ActionChip, CombatantAction, QuickRollChip } from '@tableside/core/gameSystems';
import { Chip } from '@tableside/ui/primitives';
import { Fragment, useState, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useCombatCommand } from '../useCombatCommand.ts';
import { ChipRow } from './ChipRow.tsx';

interface ActionChipsProps {
  combatantIds: readonly string[];
  chips: readonly QuickRollChip<CombatantAction>[];
  chipStyle?: ViewProps['style'];
}

/** Each chip performs its action for all of `combatantIds`. A group's chip shows its members. */
export function ActionChips({ combatantIds, chips, chipStyle }: ActionChipsProps): ReactNode {
  const runAction = useCombatCommand(performAction);
  const [expandedLabel, setExpandedLabel] = useState<string | null>(null);
  if (chips.length === 0) return null;

  function renderChip(
    { label, detail, isSpent, action }: ActionChip<CombatantAction>,
    index: number,
  ): ReactNode {
    return (
      <Chip
        key={index}
        label={label}
        detail={detail}
        disabled={isSpent}
        style={chipStyle}
        onPress={() => runAction({ combatantIds, action }, () => setExpandedLabel(null))}
      />
    );
  }

  return (
    <ChipRow>
      {chips.map((chip, index) => {
        if ('action' in chip) return renderChip(chip, index);
        const isExpanded = chip.label === expandedLabel;
        return (
          <Fragment key={index}>
            <Chip
              label={chip.label}
              aria-expanded={isExpanded}
              isSelected={isExpanded}
              style={!isExpanded && chipStyle}
              onPress={() => setExpandedLabel(isExpanded ? null : chip.label)}
            />
            {isExpanded && chip.chips.map(renderChip)}
          </Fragment>
        );
      })}
    </ChipRow>
  );
}
