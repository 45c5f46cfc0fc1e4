import {
  applyDamage,
  applyHealing,
  formatCombatantName,
  setTempHp,
  subtractHitPoints,
  type Combatant,
} from '@tableside/core/combat';
import { Portrait } from '@tableside/ui/art';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles, Text } from '@tableside/ui/primitives';
import Heart from 'lucide-react-native/icons/heart';
import Sword from 'lucide-react-native/icons/sword';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveCampaign, useCommand } from '../../../hooks/index.ts';
import { Keypad } from './Keypad.tsx';

const styles = StyleSheet.create({ amount: { fontSize: 56 }, damageButton: { flex: 2 } });

export function DamageSheet({
  target,
  onClose,
}: {
  target: Combatant;
  onClose: () => void;
}): ReactNode {
  const campaignId = useActiveCampaign().id;
  const runDamage = useCommand(applyDamage);
  const runHealing = useCommand(applyHealing);
  const saveTempHp = useCommand(setTempHp);
  const [amount, setAmount] = useState(0);

  function submitAmount(dispatchCommand: typeof runDamage): void {
    dispatchCommand({ campaignId, combatantIds: [target.id], amount }, onClose);
  }

  return (
    <Sheet
      title={formatCombatantName(target)}
      leading={<Portrait art={target.art} number={target.number} size={40} />}
      actions={
        <Text variant="label">{`${target.hp} → ${subtractHitPoints(target, amount).hp}`}</Text>
      }
      onClose={onClose}
      footer={
        <>
          <Button
            label="Heal"
            variant="secondarySuccess"
            icon={Heart}
            disabled={amount === 0}
            style={commonStyles.fill}
            onPress={() => submitAmount(runHealing)}
          />
          <Button
            label="Damage"
            variant="danger"
            icon={Sword}
            disabled={amount === 0}
            style={styles.damageButton}
            onPress={() => submitAmount(runDamage)}
          />
        </>
      }
    >
      <Text
        aria-live="polite"
        variant="numeral"
        color={amount === 0 ? 'textMuted' : 'text'}
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.amount}
      >
        {amount}
      </Text>
      <Keypad
        amount={amount}
        onChangeAmount={setAmount}
        onSetTempHp={() => submitAmount(saveTempHp)}
      />
    </Sheet>
  );
}
