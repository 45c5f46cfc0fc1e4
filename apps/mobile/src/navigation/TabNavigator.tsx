import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { markCampaignPlayed } from '@tableside/core/campaign';
import { useWindowLayout } from '@tableside/ui/layout';
import { commonStyles } from '@tableside/ui/primitives';
import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary.tsx';
import { CampaignScreen } from '../features/campaigns/CampaignScreen.tsx';
import { CanvasScreen } from '../features/canvas/CanvasScreen.tsx';
import { SharedImageImporter } from '../features/canvas/images/SharedImageImporter.tsx';
import { CombatScreen } from '../features/combat/CombatScreen.tsx';
import { DisplayBar } from '../features/displayBar/DisplayBar.tsx';
import { SessionScreen } from '../features/session/SessionScreen.tsx';
import { ToolkitScreen } from '../features/toolkit/ToolkitScreen.tsx';
import { useActiveCampaign, useAppCore, useCommand, useServices } from '../hooks/index.ts';
import type { TabRoutes } from './routes.ts';
import { BottomPanel, TabBar, TabRail } from './TabBar.tsx';

/** The commit waits for the disk, so it must not be queued before the first screen's queries. */
const MARK_PLAYED_DELAY_MS = 500;

const Tab = createBottomTabNavigator<TabRoutes>();

/** Removes the safe area insets that the bottom panel and the rail already cover. */
function TabScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { hasRail } = useWindowLayout();
  const remainingInsets = useMemo(
    () => ({ ...insets, bottom: 0, left: hasRail ? 0 : insets.left }),
    [insets, hasRail],
  );

  return (
    <SafeAreaInsetsContext value={remainingInsets}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </SafeAreaInsetsContext>
  );
}

/** A GM who left this campaign in the middle of a fight returns to it. */
function useInitialTabName(): keyof TabRoutes {
  const { id, lastPlayedAt } = useActiveCampaign();
  const { campaign, combat } = useAppCore().host.tableStore.getState();
  return lastPlayedAt !== null && campaign?.id === id && combat.round > 0 ? 'Combat' : 'Campaign';
}

export function TabNavigator(): ReactNode {
  const { hasRail } = useWindowLayout();
  const campaignId = useActiveCampaign().id;
  const initialTabName = useInitialTabName();
  const markPlayed = useCommand(markCampaignPlayed);
  const { clock } = useServices();
  useEffect(
    () => clock.setTimer(() => markPlayed(campaignId), MARK_PLAYED_DELAY_MS),
    [clock, markPlayed, campaignId],
  );

  return (
    <View style={commonStyles.fill}>
      <Tab.Navigator
        initialRouteName={initialTabName}
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
        screenLayout={({ children }) => <TabScreenFrame>{children}</TabScreenFrame>}
        tabBar={(props) =>
          hasRail ? (
            <TabRail {...props} />
          ) : (
            <BottomPanel>
              <DisplayBar />
              <TabBar {...props} />
            </BottomPanel>
          )
        }
      >
        <Tab.Screen name="Canvas" component={CanvasScreen} />
        <Tab.Screen name="Combat" component={CombatScreen} />
        <Tab.Screen name="Toolkit" component={ToolkitScreen} />
        <Tab.Screen name="Campaign" component={CampaignScreen} />
        <Tab.Screen name="Session" component={SessionScreen} />
      </Tab.Navigator>
      <SharedImageImporter />
      {hasRail && (
        <BottomPanel>
          <DisplayBar />
        </BottomPanel>
      )}
    </View>
  );
}
