import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { formatCount } from '@tableside/core/text';
import { Screen, useWindowLayout } from '@tableside/ui/layout';
import {
  IconButton,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  SegmentBar,
  type ChipOption,
} from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Library from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenErrorBoundary } from '../../components/ScreenErrorBoundary.tsx';
import { useActiveCampaign, useGameSystem } from '../../hooks/index.ts';
import { useAppNavigation, type CampaignSegment, type TabRoutes } from '../../navigation/routes.ts';
import { JournalSegment } from '../journal/JournalSegment.tsx';
import { LootSegment } from '../loot/LootSegment.tsx';
import { NpcSegment } from '../npcs/NpcSegment.tsx';
import { PartySegment } from '../party/PartySegment.tsx';
import { useParty } from '../party/useParty.ts';
import { LockedNotice } from './records/LockedNotice.tsx';
import type { SegmentProps } from './records/RecordBrowser.tsx';

const SEGMENTS: readonly ChipOption<CampaignSegment>[] = [
  { value: 'journal', label: 'Journal' },
  { value: 'npcs', label: 'NPCs' },
  { value: 'loot', label: 'Loot' },
  { value: 'party', label: 'Party' },
];

const SEGMENT_COMPONENTS: Record<CampaignSegment, ComponentType<SegmentProps>> = {
  journal: JournalSegment,
  npcs: NpcSegment,
  loot: LootSegment,
  party: PartySegment,
};

const styles = StyleSheet.create({
  // It equals the bar's bottom padding, so that the segments align with the header's buttons.
  headerSegments: { paddingTop: 8 },
  notice: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});

export function CampaignScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Campaign'>): ReactNode {
  const { navigate } = useAppNavigation();
  const campaign = useActiveCampaign();
  const gameSystem = useGameSystem();
  const characterCount = useParty()?.length ?? 0;
  const segment = route.params?.segment ?? 'journal';
  const Segment = SEGMENT_COMPONENTS[segment];
  const { isShort } = useWindowLayout();

  const segmentBar = (
    <SegmentBar
      segments={SEGMENTS}
      value={segment}
      onChange={(nextSegment) => navigation.replaceParams({ segment: nextSegment })}
    />
  );

  return (
    <Screen
      title={campaign.name}
      subtitle={`${gameSystem.name} · ${formatCount(characterCount, 'character')}`}
      actions={
        <>
          {isShort && <View style={styles.headerSegments}>{segmentBar}</View>}
          <IconButton label="All campaigns" icon={Library} onPress={() => navigate('Campaigns')} />
          <IconButton label="Settings" icon={Settings} onPress={() => navigate('Settings')} />
        </>
      }
    >
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        {!isShort && segmentBar}
        <LockedNotice style={styles.notice} />
      </MaxFontScaleContext>
      <ScreenErrorBoundary segment={segment}>
        <Segment
          selectedId={route.params?.recordId}
          onSelect={(recordId) => navigation.replaceParams({ segment, recordId })}
        />
      </ScreenErrorBoundary>
    </Screen>
  );
}
