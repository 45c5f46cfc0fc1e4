import { Screen, useWindowLayout } from '@tableside/ui/layout';
import { useState, type ReactNode } from 'react';
import { useActiveCampaign } from '../../hooks/index.ts';
import { useOpenTab } from '../../navigation/routes.ts';
import { MonsterBrowser } from '../bestiary/MonsterBrowser.tsx';
import { AddMonsterSheet } from '../combat/adding/AddMonsterSheet.tsx';

export function ToolkitScreen(): ReactNode {
  const campaign = useActiveCampaign();
  const { isWide } = useWindowLayout();
  const openTab = useOpenTab();
  const [monsterId, setMonsterId] = useState<string | null>(null);

  return (
    <Screen title="Toolkit" subtitle={campaign.name}>
      <MonsterBrowser columnCount={isWide ? 3 : 1} onSelect={({ id }) => setMonsterId(id)} />
      {monsterId !== null && (
        <AddMonsterSheet
          monsterId={monsterId}
          onAdd={() => openTab('Combat')}
          onClose={() => setMonsterId(null)}
        />
      )}
    </Screen>
  );
}
