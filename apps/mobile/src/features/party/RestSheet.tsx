import { zodResolver } from '@hookform/resolvers/zod';
import { characterSheetSchema, type CharacterSheet, type Rest } from '@tableside/core/gameSystems';
import {
  applyRest,
  getHealedHp,
  hpSchema,
  isCharacterDead,
  proposeRecovery,
  revertRest,
  type PlayerCharacter,
} from '@tableside/core/party';
import { createDieRoller } from '@tableside/core/random';
import { Portrait } from '@tableside/ui/art';
import { FormNumberField } from '@tableside/ui/forms';
import { useToast } from '@tableside/ui/layout';
import { Column, commonStyles, ItemColorContext, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FormSheet } from '../../components/FormSheet.tsx';
import { useAppCore, useCommand, useServices } from '../../hooks/index.ts';

const restFormSchema = z.object({
  recoveries: z.array(
    z.object({
      characterId: z.string(),
      healingAmount: hpSchema,
      sheet: characterSheetSchema,
      explanation: z.string(),
    }),
  ),
});
type RestForm = z.infer<typeof restFormSchema>;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  row: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius,
    backgroundColor: colors.surfaceRaised,
  },
  amount: { width: 80 },
}));

function RecoveryRow({
  character,
  index,
}: {
  character: PlayerCharacter;
  index: number;
}): ReactNode {
  const styles = useStyles();
  const { name, maxHp } = character.sheet;
  const recovery = useWatch<RestForm, `recoveries.${number}`>({ name: `recoveries.${index}` });
  // The field holds null or NaN while its text is not a number.
  const healedHp = getHealedHp(character, recovery.healingAmount || 0);
  const canHeal = character.hp < maxHp && !isCharacterDead(character);

  return (
    <Row gap={10} style={styles.row}>
      <Portrait art={character.art} size={44} />
      <View style={commonStyles.fill}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color={healedHp > character.hp ? 'success' : 'textMuted'}>
          {healedHp > character.hp && `${character.hp} → `}
          {`${healedHp} / ${maxHp} HP`}
        </Text>
        <Text variant="caption" color="textMuted">
          {recovery.explanation}
        </Text>
      </View>
      {canHeal && (
        <View style={styles.amount}>
          <ItemColorContext value="surface">
            <FormNumberField
              name={`recoveries.${index}.healingAmount`}
              label="Heals"
              aria-label={`${name} heals`}
            />
          </ItemColorContext>
        </View>
      )}
    </Row>
  );
}

interface RestSheetProps {
  rest: Rest<CharacterSheet>;
  party: readonly PlayerCharacter[];
  onClose: () => void;
}

/** Proposes each character's healing. The GM can replace it with what the players rolled. */
export function RestSheet({ rest, party, onClose }: RestSheetProps): ReactNode {
  const { random } = useServices();
  const { runCommand } = useAppCore();
  const runRevert = useCommand(revertRest);
  const showToast = useToast();
  const [defaultValues] = useState<RestForm>(() => ({
    recoveries: party.map((character) => proposeRecovery(rest, character, createDieRoller(random))),
  }));
  const form = useForm({ resolver: zodResolver(restFormSchema), defaultValues });

  async function finishRest({ recoveries }: RestForm): Promise<void> {
    const previousCharacters = await runCommand(applyRest, recoveries);
    onClose();
    showToast({
      message: 'The party has rested',
      action: { label: 'Undo', onPress: () => runRevert(previousCharacters) },
    });
  }

  return (
    <FormSheet
      form={form}
      title={rest.name}
      subtitle={rest.description}
      submitLabel="Finish rest"
      onSubmit={finishRest}
      onClose={onClose}
    >
      <Column gap={6}>
        {party.map((character, index) => (
          <RecoveryRow key={character.id} character={character} index={index} />
        ))}
      </Column>
    </FormSheet>
  );
}
