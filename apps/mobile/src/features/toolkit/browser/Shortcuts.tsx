import type { InterfaceFigure, PaletteId } from '@tableside/core/art';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { formatCount } from '@tableside/core/text';
import { Portrait } from '@tableside/ui/art';
import { commonStyles, Row, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../../hooks/index.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useMonsters } from '../../bestiary/useMonster.ts';
import { useEncounters } from '../../encounters/useEncounters.ts';

const BESTIARY_EMBLEMS: Record<GameSystemId, Emblem> = {
  dnd5e: { figure: 'dragon-head', palette: 'crimson' },
  pirateborg: { figure: 'giant-squid', palette: 'teal' },
};
const ENCOUNTER_EMBLEM: Emblem = { figure: 'crossed-swords', palette: 'gold' };

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: {
    flexGrow: 1,
    minWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius,
    backgroundColor: colors.surface,
  },
}));

interface Emblem {
  figure: InterfaceFigure;
  palette: PaletteId;
}

interface ShortcutCardProps {
  route: 'Bestiary' | 'Encounters';
  caption: string | undefined;
  emblem: Emblem;
}

function ShortcutCard({ route, caption = ' ', emblem }: ShortcutCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={route}
      accessibilityHint={caption}
      style={styles.card}
      onPress={() => navigation.navigate(route)}
    >
      <Portrait art={{ ...emblem, backdrop: 'sky', seed: 0, imagePath: null }} size={40} />
      <View style={commonStyles.shrink}>
        <Text variant="label">{route}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

export function Shortcuts(): ReactNode {
  const { system } = useWorkspace();
  const monsters = useMonsters(system);
  const encounters = useEncounters();

  return (
    <Row wraps gap={6}>
      <ShortcutCard
        route="Bestiary"
        caption={monsters && formatCount(monsters.length, 'monster')}
        emblem={BESTIARY_EMBLEMS[system]}
      />
      <ShortcutCard
        route="Encounters"
        caption={encounters && `${encounters.length || 'None'} prepared`}
        emblem={ENCOUNTER_EMBLEM}
      />
    </Row>
  );
}
