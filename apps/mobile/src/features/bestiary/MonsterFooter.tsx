import {
  createStatblockHandout,
  describeStatblock,
  listStatblockRolls,
  type BestiaryMonster,
} from '@tableside/core/bestiary';
import { getGameSystem } from '@tableside/core/gameSystems';
import { createLinkSplitter, listInlineLinks, type TextLink } from '@tableside/core/richText';
import { Button, Column, MaxFontScaleContext, Text } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Cast from 'lucide-react-native/icons/cast';
import Swords from 'lucide-react-native/icons/swords';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../hooks/index.ts';
import { useOpenTab } from '../../navigation/routes.ts';
import { AddMonsterSheet } from '../combat/adding/AddMonsterSheet.tsx';
import { MatchingHandoutControls } from '../handouts/HandoutControls.tsx';
import { useShowHandout } from '../handouts/useShowHandout.ts';
import { ShareHandoutButton } from '../session/sharing/ShareHandoutButton.tsx';
import {
  ACTION_BAR_MAX_FONT_SCALE,
  ActionBar,
  actionBarStyles,
  useIsActionBarNarrow,
} from '../toolkit/ActionBar.tsx';
import { useTextLinks } from '../toolkit/packHooks.ts';

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
});

function useStatblockLinks({ system, statblock }: BestiaryMonster): TextLink[] {
  const allLinks = useTextLinks(system);
  return useMemo(
    () => listInlineLinks(describeStatblock(statblock), createLinkSplitter(allLinks ?? [])),
    [statblock, allLinks],
  );
}

/** The monster's rolls, links and main actions, and the buttons of its handout while that is shown. */
export function MonsterFooter({ monster }: { monster: BestiaryMonster }): ReactNode {
  const showHandout = useShowHandout();
  const openTab = useOpenTab();
  const isActiveSystem = useWorkspace().system === monster.system;
  const hasIcons = !useIsActionBarNarrow();
  const rolls = useMemo(() => listStatblockRolls(monster.statblock), [monster.statblock]);
  const links = useStatblockLinks(monster);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <MaxFontScaleContext value={ACTION_BAR_MAX_FONT_SCALE}>
      <Column gap={6} style={styles.footer}>
        <MatchingHandoutControls title={monster.name} />
        {!isActiveSystem && (
          <Text isCentered variant="caption" color="textMuted">
            {`It can only fight in a ${getGameSystem(monster.system).name} campaign.`}
          </Text>
        )}
        <ActionBar hasRollLabels rolls={rolls} links={links}>
          <ShareHandoutButton createHandout={() => createStatblockHandout(monster)} />
          <Button
            label="Send as handout"
            icon={hasIcons ? Cast : undefined}
            style={actionBarStyles.button}
            onPress={() => showHandout(createStatblockHandout(monster))}
          />
          <Button
            label="Add to combat"
            variant="primary"
            icon={hasIcons ? Swords : undefined}
            disabled={!isActiveSystem}
            style={actionBarStyles.button}
            onPress={() => setIsAdding(true)}
          />
        </ActionBar>
      </Column>
      {isAdding && (
        <AddMonsterSheet
          monsterId={monster.id}
          onAdd={() => openTab('Combat')}
          onClose={() => setIsAdding(false)}
        />
      )}
    </MaxFontScaleContext>
  );
}
