import {
  addCondition,
  formatCombatantName,
  getCombatRules,
  listCombatantIds,
  type Combat,
  type Combatant,
  type Duration,
} from '@tableside/core/combat';
import { MAX_NAME_LENGTH } from '@tableside/core/validation';
import { ChoiceField } from '@tableside/ui/forms';
import { ScrollArea, Sheet } from '@tableside/ui/layout';
import { Button, Column, commonStyles, Notice, TextField } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/index.ts';
import { formatTargets } from '../damage/formatTargets.ts';
import { useCombatCommand } from '../useCombatCommand.ts';
import { ConditionRulesText } from './ConditionRulesText.tsx';
import { DurationFields } from './DurationFields.tsx';
import { useConditionRules } from './useConditionRules.ts';

const CUSTOM_OPTION = 'Other';

// Aligns the fields with the sheet's title and footer.
const styles = StyleSheet.create({ fields: { paddingHorizontal: 4 } });

interface ConditionSheetProps {
  combat: Combat;
  targets: readonly Combatant[];
  onAdd: () => void;
  onClose: () => void;
}

export function ConditionSheet({
  combat,
  targets,
  onAdd,
  onClose,
}: ConditionSheetProps): ReactNode {
  const options = [...useConditionRules().map(({ name }) => name), CUSTOM_OPTION];
  const { desktopInput } = useServices();
  const runAdd = useCombatCommand(addCondition);
  const [selectedOption, setSelectedOption] = useState('');
  const [customName, setCustomName] = useState('');
  const [duration, setDuration] = useState<Duration>();

  const isCustom = selectedOption === CUSTOM_OPTION;
  const name = isCustom ? customName.trim() : selectedOption;
  const missingNameLabel = isCustom ? 'Name the condition' : 'Choose a condition';
  const immuneTargets = targets.filter((row) =>
    getCombatRules(row).isImmuneToCondition(row.stats, name),
  );

  function submitCondition(): void {
    if (name !== '') runAdd({ combatantIds: listCombatantIds(targets), name, duration }, onAdd);
  }

  return (
    <Sheet
      // With a fixed height, the chips stay in place when a choice adds text or fields below them.
      isFullHeight
      title="Condition"
      subtitle={formatTargets(targets)}
      footer={
        <Button
          label={name === '' ? missingNameLabel : `Add ${name}`}
          variant="primary"
          disabled={name === ''}
          style={commonStyles.fill}
          onPress={submitCondition}
        />
      }
      onClose={onClose}
    >
      <ScrollArea>
        <Column gap={12} style={styles.fields}>
          <ChoiceField
            label="Which one?"
            options={options.map((value) => ({ value, label: value }))}
            value={selectedOption}
            onChange={setSelectedOption}
          />
          {isCustom && (
            <TextField
              autoFocus
              label="Name of the condition"
              placeholder="Blessed"
              maxLength={MAX_NAME_LENGTH}
              value={customName}
              onChangeText={setCustomName}
              // A phone's return key only hides the keyboard, which covers the duration.
              onSubmitEditing={desktopInput && submitCondition}
            />
          )}
          {immuneTargets.length > 0 && (
            <Notice
              level="warning"
              message={`Immune: ${immuneTargets.map(formatCombatantName).join(', ')}`}
            />
          )}
          <DurationFields combat={combat} duration={duration} onChange={setDuration} />
          <ConditionRulesText name={name} />
        </Column>
      </ScrollArea>
    </Sheet>
  );
}
