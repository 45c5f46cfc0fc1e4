import type { Campaign } from '@tableside/core/campaign';
import { updateSettings } from '@tableside/core/settings';
import { Screen, ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { Button, Column, EmptyState, IconButton, LoadingState } from '@tableside/ui/primitives';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSlots } from '../../app/slots.ts';
import { useCommand, useWorkspace } from '../../hooks/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { formatAccessStatus, useAccessStatus } from '../unlock/accessStatus.ts';
import { useCampaignImport } from './archive/useCampaignImport.tsx';
import { CampaignCard } from './CampaignCard.tsx';
import { CampaignMenuSheet } from './CampaignMenuSheet.tsx';
import { CreateCampaignSheet } from './CreateCampaignSheet.tsx';
import { ButtonRow } from './records/ButtonRow.tsx';
import { GuardedButton } from './records/GuardedButton.tsx';
import { useCampaigns } from './useCampaigns.ts';

const MAX_GRID_WIDTH = 1040;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { padding: 6 },
});

export function CampaignListScreen({ navigation }: RootScreenProps<'Campaigns'>): ReactNode {
  const campaigns = useCampaigns();
  const activeCampaign = useWorkspace().campaign;
  const accessStatus = useAccessStatus();
  const { hasRail } = useWindowLayout();
  const { campaignListFooter } = useSlots();
  const saveSettings = useCommand(updateSettings);
  const { pickArchive, importSheet } = useCampaignImport();
  const [isCreating, setIsCreating] = useState(false);
  const [menuCampaign, setMenuCampaign] = useState<Campaign | null>(null);

  function selectCampaign({ id }: Campaign): void {
    if (id === activeCampaign?.id) navigation.goBack();
    else saveSettings({ activeCampaignId: id });
  }

  const hasCampaigns = campaigns !== undefined && campaigns.length > 0;
  const createButton = (
    <GuardedButton
      isCompact={hasRail && hasCampaigns}
      label="New campaign"
      variant="primary"
      icon={Plus}
      onPress={() => setIsCreating(true)}
    />
  );
  const settingsButton = (
    <IconButton
      label="Settings"
      icon={Settings}
      size={hasRail ? undefined : 48}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  const listButtons = hasCampaigns && (
    <>
      {settingsButton}
      <Button
        isCompact={hasRail}
        label="Import"
        aria-label="Import campaign"
        onPress={pickArchive}
      />
      {createButton}
    </>
  );

  return (
    <Screen
      title="Campaigns"
      subtitle={formatAccessStatus(accessStatus)}
      maxWidth={MAX_GRID_WIDTH}
      onBack={activeCampaign ? navigation.goBack : undefined}
      actions={
        campaigns?.length === 0 ? settingsButton : hasRail && <ButtonRow>{listButtons}</ButtonRow>
      }
      footer={!hasRail && listButtons}
    >
      {campaigns === undefined && <LoadingState />}
      {campaigns?.length === 0 && (
        <EmptyState figure="treasure-map" title="Where does the story begin?">
          <Column>
            {createButton}
            <Button label="Import campaign" icon={FolderInput} onPress={pickArchive} />
            {campaignListFooter}
          </Column>
        </EmptyState>
      )}
      {hasCampaigns && (
        <ScrollArea gap={6}>
          <View style={styles.grid}>
            {campaigns.map((campaign) => (
              <View key={campaign.id} style={[styles.cell, { width: hasRail ? '50%' : '100%' }]}>
                <CampaignCard
                  campaign={campaign}
                  isActive={campaign.id === activeCampaign?.id}
                  onPress={() => selectCampaign(campaign)}
                  onOpenMenu={() => setMenuCampaign(campaign)}
                />
              </View>
            ))}
          </View>
          {campaignListFooter}
        </ScrollArea>
      )}
      {importSheet}
      {isCreating && <CreateCampaignSheet onClose={() => setIsCreating(false)} />}
      {menuCampaign && (
        <CampaignMenuSheet campaign={menuCampaign} onClose={() => setMenuCampaign(null)} />
      )}
    </Screen>
  );
}
