import { listStatblockRolls } from '@tableside/core/bestiary';
import type { Statblock } from '@tableside/core/gameSystems';
import { MaxFontScaleContext } from '@tableside/ui/primitives';
import { memo, useMemo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ACTION_BAR_MAX_FONT_SCALE, ActionBar } from '../../toolkit/ActionBar.tsx';

interface StatblockActionBarProps extends Pick<ViewProps, 'style' | 'children'> {
  statblock: Statblock;
}

/** A full-size chip for each roll in the text of `statblock`, with the buttons in `children`. */
export const StatblockActionBar = memo(function StatblockActionBar({
  statblock,
  style,
  children,
}: StatblockActionBarProps): ReactNode {
  const rolls = useMemo(() => listStatblockRolls(statblock), [statblock]);
  return (
    <View style={style}>
      <MaxFontScaleContext value={ACTION_BAR_MAX_FONT_SCALE}>
        <ActionBar hasRollLabels rolls={rolls}>
          {children}
        </ActionBar>
      </MaxFontScaleContext>
    </View>
  );
});
