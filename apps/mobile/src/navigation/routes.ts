import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type CampaignSegment = 'journal' | 'npcs' | 'loot' | 'party';

export type TabRoutes = {
  Canvas: undefined;
  Combat: undefined;
  Toolkit: undefined;
  Campaign: { segment: CampaignSegment; recordId?: string } | undefined;
  Session: { segment: 'pairing' | 'messages' | 'alerts' | 'xCard' } | undefined;
};

export type RootRoutes = {
  FirstRun: undefined;
  PlayerMode: undefined;
  Assistant: undefined;
  Bestiary: undefined;
  Monster: { monsterId: string };
  Encounters: undefined;
  /** Without `encounterId`, it builds a new one. */
  EncounterBuilder: { encounterId?: string };
  Licences: undefined;
  Backups: undefined;
  Campaigns: undefined;
  JournalEntry: { entryId: string };
  Settings: undefined;
  ToolkitEntry: { entryId: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

type AppNavigation = Pick<
  NativeStackNavigationProp<RootRoutes>,
  'navigate' | 'goBack' | 'dispatch'
>;

/** Limited to the methods that also exist inside a sheet, which renders outside any screen. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}

/** The returned function closes any pushed screens and selects the tab. */
export function useOpenTab(): (tabName: keyof TabRoutes) => void {
  const navigation = useAppNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
