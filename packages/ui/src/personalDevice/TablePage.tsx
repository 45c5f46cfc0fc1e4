import type { PlayerView } from '@tableside/core/playerView';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PersonalRoll } from '../dice/index.ts';
import { formatRoundTitle } from '../playerView/combatRows.ts';
import {
  commonStyles,
  Header,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  Row,
  Text,
} from '../primitives/index.ts';
import { createStyleHook, SCREEN_PADDING } from '../theme/index.ts';
import { SIDE_COLUMN_WIDTH, useIsLandscape } from './pageLayout.ts';
import { SharedPicture } from './SharedPicture.tsx';
import { TurnOrderList } from './TurnOrderList.tsx';

const useStyles = createStyleHook(({ colors }) => ({
  landscape: { flexDirection: 'row' },
  picture: { flex: 1, backgroundColor: colors.displayBackground },
  columnBelow: { maxHeight: '66%' },
  // The high shrink factor makes the list give up its height before the notices give up any.
  turnOrder: { flexGrow: 0, flexShrink: 1000 },
  turnOrderBeside: { width: SIDE_COLUMN_WIDTH },
  turnOrderBelowHandout: { maxHeight: 150 },
  receipt: { paddingHorizontal: 16, paddingTop: 6, textAlign: 'right' },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 10 },
}));

function getTitle({ isBlanked, combat, campaign }: PlayerView): string {
  if (isBlanked) return 'Hidden for now';
  return combat.rows.length > 0 ? formatRoundTitle(combat.round) : (campaign?.name ?? 'Tableside');
}

function getSubtitle({ character, device }: PlayerView): string {
  return character ? `Playing ${character.name}` : `Joined as ${device.displayName}`;
}

interface TablePageProps {
  view: PlayerView;
  xCardReceipt: string | undefined;
  notices: ReactNode;
  /** Buttons at the end of the header. */
  headerActions: ReactNode;
  /** Buttons in the footer or, in landscape, in the header. */
  mainActions: ReactNode;
}

/** The shared view on a player's own phone or tablet. */
export function TablePage(props: TablePageProps): ReactNode {
  const { view, xCardReceipt, notices, headerActions, mainActions } = props;
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const subtitle = isLandscape && xCardReceipt !== undefined ? xCardReceipt : getSubtitle(view);

  return (
    <>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <Header isCompact={isLandscape} title={getTitle(view)} subtitle={subtitle}>
          {isLandscape && <Row>{mainActions}</Row>}
          {headerActions}
        </Header>
      </MaxFontScaleContext>
      <View style={[commonStyles.fill, isLandscape && styles.landscape]}>
        <View style={styles.picture}>
          <SharedPicture view={view} />
        </View>
        <View style={!isLandscape && styles.columnBelow}>
          {view.combat.rows.length > 0 && view.tableBreak === null && (
            <TurnOrderList
              view={view}
              style={[
                styles.turnOrder,
                isLandscape ? styles.turnOrderBeside : view.handout && styles.turnOrderBelowHandout,
              ]}
            />
          )}
          {notices}
        </View>
        {view.roll && <PersonalRoll roll={view.roll} />}
      </View>
      {!isLandscape && (
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
          {xCardReceipt !== undefined && (
            <Text role="status" variant="caption" color="textMuted" style={styles.receipt}>
              {xCardReceipt}
            </Text>
          )}
          <Row style={styles.footer}>{mainActions}</Row>
        </MaxFontScaleContext>
      )}
    </>
  );
}
