import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary.tsx';
import { AssistantScreen } from '../features/assistant/AssistantScreen.tsx';
import { BackupsScreen } from '../features/backups/BackupsScreen.tsx';
import { BestiaryScreen } from '../features/bestiary/BestiaryScreen.tsx';
import { MonsterScreen } from '../features/bestiary/MonsterScreen.tsx';
import { CampaignListScreen } from '../features/campaigns/CampaignListScreen.tsx';
import { EncounterBuilderScreen } from '../features/encounters/builder/EncounterBuilderScreen.tsx';
import { EncountersScreen } from '../features/encounters/EncountersScreen.tsx';
import { FirstRunScreen } from '../features/firstRun/FirstRunScreen.tsx';
import { LicencesScreen } from '../features/licences/LicencesScreen.tsx';
import { JournalEntryScreen } from '../features/journal/JournalEntryScreen.tsx';
import { PlayerModeScreen } from '../features/playerMode/PlayerModeScreen.tsx';
import { SettingsScreen } from '../features/settings/SettingsScreen.tsx';
import { EntryScreen } from '../features/toolkit/detail/EntryPane.tsx';
import { useWorkspace } from '../hooks/index.ts';
import type { RootRoutes } from './routes.ts';
import { TabNavigator } from './TabNavigator.tsx';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The first screen that is rendered here is the initial one. */
export function RootNavigator(): ReactNode {
  const { settings, campaign } = useWorkspace();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      {settings.role === null && <Stack.Screen name="FirstRun" component={FirstRunScreen} />}
      {settings.role === 'player' && (
        <Stack.Screen name="PlayerMode" component={PlayerModeScreen} />
      )}
      {settings.role === 'gm' && campaign !== null && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ToolkitEntry" component={EntryScreen} />
          <Stack.Screen name="Assistant" component={AssistantScreen} />
          <Stack.Screen name="Bestiary" component={BestiaryScreen} />
          <Stack.Screen name="Monster" component={MonsterScreen} />
          <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
          <Stack.Screen name="Encounters" component={EncountersScreen} />
          <Stack.Screen name="EncounterBuilder" component={EncounterBuilderScreen} />
        </Stack.Group>
      )}
      {settings.role === 'gm' && <Stack.Screen name="Campaigns" component={CampaignListScreen} />}
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
