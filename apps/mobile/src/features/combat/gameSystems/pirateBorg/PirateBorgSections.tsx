import { performAction } from '@tableside/core/combat';
import {
  ARMOR_TIERS,
  BROKEN_CHIPS,
  describeBrokenState,
  formatArmorTier,
  getArmorName,
  getBrokenResult,
  isBrokenRollDue,
  MAX_LUCK,
  type PirateBorgCombatAction,
  type PirateBorgCombatant,
} from '@tableside/core/gameSystems';
import { ChoiceField, SwitchRow } from '@tableside/ui/forms';
import { Button, ListRow, Notice, Section, Text } from '@tableside/ui/primitives';
import Skull from 'lucide-react-native/icons/skull';
import type { ReactNode } from 'react';
import { CountStepper } from '../../../../components/CountStepper.tsx';
import { ActionChips } from '../../rolls/ActionChips.tsx';
import { useCombatCommand } from '../../useCombatCommand.ts';

const ARMOR_OPTIONS = ARMOR_TIERS.map((tier) => ({ value: tier, label: formatArmorTier(tier) }));

export function PirateBorgSections({ combatant }: { combatant: PirateBorgCombatant }): ReactNode {
  const runAction = useCombatCommand(performAction);
  const { id, side, status, stats } = combatant;
  const { armorTier, luck, broken, isLeader } = stats;

  function dispatchAction(action: PirateBorgCombatAction): void {
    runAction({ combatantIds: [id], action });
  }

  return (
    <>
      {isBrokenRollDue(combatant) && (
        <Section title="Broken roll">
          <ActionChips combatantIds={[id]} chips={BROKEN_CHIPS} />
        </Section>
      )}
      {broken && (
        <Notice
          level="danger"
          icon={Skull}
          message={`${describeBrokenState(broken)}. ${getBrokenResult(broken.face).text}`}
        />
      )}
      {(status === 'fled' || status === 'surrendered') && (
        <Button
          label="Return to the fight"
          onPress={() => dispatchAction({ type: 'rejoinFight' })}
        />
      )}
      {luck !== null && (
        <Section title="Devil’s Luck">
          <ListRow
            title="Points left"
            actions={
              <CountStepper
                label="Devil’s Luck"
                count={luck}
                max={MAX_LUCK}
                onChange={(count) => dispatchAction({ type: 'setLuck', luck: count })}
              />
            }
          />
          <Text variant="caption" color="textMuted">
            One point buys a reroll, maximum damage, d6 less damage taken or a DR lowered by 4, or
            cancels a critical or a fumble.
          </Text>
        </Section>
      )}
      <ChoiceField<number>
        label={`${getArmorName(stats)} tier`}
        options={ARMOR_OPTIONS}
        value={armorTier}
        onChange={(tier) => dispatchAction({ type: 'setArmorTier', armorTier: tier })}
      />
      {side === 'enemies' && (
        <SwitchRow
          title="Leader"
          subtitle="The others test morale when it falls"
          isOn={isLeader}
          onChange={(isOn) => dispatchAction({ type: 'setLeader', isLeader: isOn })}
        />
      )}
    </>
  );
}
