import type { PlayerCombat, PlayerCombatRow } from '@tableside/core/playerView';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portrait } from '../art/index.ts';
import { ActiveGlow, commonStyles, createTitleStyle, Text } from '../primitives/index.ts';
import { formatRoundTitle, formatRowLabel, selectVisibleRows } from './combatRows.ts';
import { createDisplayStyleHook, DISPLAY_MARGIN, useDisplayScale } from './displayScale.ts';
import { HealthBandLabel } from './HealthBandLabel.tsx';

const MAX_ROW_COUNT = 6;
/** A longer name is set smaller. Only the active row is tall enough for two large lines. */
const MAX_LARGE_NAME_LENGTH = { active: 20, inactive: 12 };

const useStyles = createDisplayStyleHook((theme, scale) => ({
  column: {
    width: 560 * scale,
    gap: 12 * scale,
    paddingLeft: DISPLAY_MARGIN.horizontal * scale,
    paddingRight: 28 * scale,
    paddingVertical: DISPLAY_MARGIN.vertical * scale,
    backgroundColor: theme.colors.background,
  },
  title: createTitleStyle(theme, 58 * scale),
  row: {
    height: 124 * scale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20 * scale,
    paddingHorizontal: 20 * scale,
    borderRadius: theme.borderRadius * 1.5 * scale,
    backgroundColor: theme.colors.surface,
  },
  activeRow: { height: 152 * scale },
  name: { fontSize: 36 * scale, lineHeight: 46 * scale },
  smallText: { fontSize: 28 * scale, lineHeight: 34 * scale },
}));

interface InitiativeRowProps {
  row: PlayerCombatRow;
  isActive: boolean;
}

const InitiativeRow = memo(function InitiativeRow({
  row,
  isActive,
}: InitiativeRowProps): ReactNode {
  const styles = useStyles();
  const scale = useDisplayScale();
  const maxLength = MAX_LARGE_NAME_LENGTH[isActive ? 'active' : 'inactive'];
  const nameStyle = row.name.length <= maxLength ? styles.name : styles.smallText;

  return (
    <View
      accessible
      role="listitem"
      aria-label={formatRowLabel(row, isActive)}
      style={[styles.row, isActive && styles.activeRow]}
    >
      {isActive && <ActiveGlow scale={1.5 * scale} />}
      <Portrait
        art={row.art}
        number={row.number}
        size={(isActive ? 104 : 88) * scale}
        isDimmed={row.healthBand === 'down'}
      />
      <View style={commonStyles.fill}>
        <Text variant="label" numberOfLines={2} style={nameStyle}>
          {row.name}
        </Text>
        <HealthBandLabel healthBand={row.healthBand} fontSize={28 * scale} />
      </View>
    </View>
  );
});

export const DisplayInitiative = memo(function DisplayInitiative({
  combat,
}: {
  combat: PlayerCombat;
}): ReactNode {
  const styles = useStyles();
  const visibleRows = selectVisibleRows(combat, MAX_ROW_COUNT);
  const omittedCount = combat.rows.length - visibleRows.length;

  return (
    <View role="list" aria-label="Initiative" style={styles.column}>
      <Text role="heading" style={styles.title}>
        {formatRoundTitle(combat.round)}
      </Text>
      {visibleRows.map((row) => (
        <InitiativeRow key={row.id} row={row} isActive={row.id === combat.activeRowId} />
      ))}
      {omittedCount > 0 && (
        <Text variant="label" color="textMuted" isCentered style={styles.smallText}>
          and {omittedCount} more
        </Text>
      )}
    </View>
  );
});
