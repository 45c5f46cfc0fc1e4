import type { PlayerCombat } from '@tableside/core/playerView';
import { memo, type ReactNode } from 'react';
import { Portrait } from '../art/index.ts';
import { ActiveGlow, Column, Row, Text } from '../primitives/index.ts';
import { createStyleHook } from '../theme/index.ts';
import { formatRowLabel } from './combatRows.ts';
import { HealthBandLabel } from './HealthBandLabel.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  title: { paddingHorizontal: 4, paddingVertical: 4 },
  name: { flex: 1, minWidth: 0 },
  row: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius,
    backgroundColor: colors.surface,
  },
}));

interface PersonalInitiativeProps {
  combat: PlayerCombat;
  /** The revealed turns until that of the player's own character. */
  turnsUntilActive: number | null;
}

export const PersonalInitiative = memo(function PersonalInitiative({
  combat,
  turnsUntilActive,
}: PersonalInitiativeProps): ReactNode {
  const styles = useStyles();
  // The next turn and the player's own turn have a banner instead.
  const isWaiting = turnsUntilActive !== null && turnsUntilActive > 1;
  return (
    <Column gap={6}>
      <Text
        role="heading"
        variant="overline"
        color={isWaiting ? 'accent' : 'textMuted'}
        style={styles.title}
      >
        {isWaiting ? `You are up in ${turnsUntilActive} turns` : 'Turn order'}
      </Text>
      <Column role="list" aria-label="Initiative" gap={6}>
        {combat.rows.map((row) => (
          <Row
            key={row.id}
            accessible
            role="listitem"
            aria-label={formatRowLabel(row, row.id === combat.activeRowId)}
            gap={10}
            style={styles.row}
          >
            {row.id === combat.activeRowId && <ActiveGlow />}
            <Portrait
              art={row.art}
              number={row.number}
              size={44}
              isDimmed={row.healthBand === 'down'}
            />
            <Text variant="label" style={styles.name}>
              {row.name}
            </Text>
            <HealthBandLabel healthBand={row.healthBand} fontSize={13} />
          </Row>
        ))}
      </Column>
    </Column>
  );
});
