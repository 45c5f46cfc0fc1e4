import { formatCount } from '@tableside/core/text';
import { Screen } from '@tableside/ui/layout';
import { IconButton } from '@tableside/ui/primitives';
import Library from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useActiveCampaign, useGameSystem } from '../../hooks/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { PartySegment } from '../party/PartySegment.tsx';
import { useParty } from '../party/useParty.ts';

export function CampaignScreen(): ReactNode {
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();
  const gameSystem = useGameSystem();
  const characterCount = useParty()?.length ?? 0;

  return (
    <Screen
      title={campaign.name}
      subtitle={`${gameSystem.name} · ${formatCount(characterCount, 'character')}`}
      actions={
        <>
          <IconButton
            label="All campaigns"
            icon={Library}
            onPress={() => navigation.navigate('Campaigns')}
          />
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <PartySegment />
    </Screen>
  );
}
