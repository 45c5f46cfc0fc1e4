import type { PlayerCombat } from '@tableside/core/playerView';
import { memo, type ReactNode } from 'react';
import { Portrait } from '../art/index.ts';
import { ActiveGlow, Column, commonStyles, Row, Section, Text } from '../primitives/index.ts';
import { createStyleHook } from '../theme/index.ts';
import { formatRowLabel } from './combatRows.ts';
import { HealthBandLabel } from './HealthBandLabel.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  row: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius,
    backgroundColor: colors.surface,
  },
}));

export const PersonalInitiative = memo(function PersonalInitiative({
  combat,
}: {
  combat: PlayerCombat;
}): ReactNode {
  const styles = useStyles();
  return (
    <Section title="Turn order">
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
            <Text variant="label" style={commonStyles.fill}>
              {row.name}
            </Text>
            <HealthBandLabel healthBand={row.healthBand} fontSize={13} />
          </Row>
        ))}
      </Column>
    </Section>
  );
});
