import { deleteCampaign, type Campaign } from '@tableside/core/campaign';
import { Confirmation, Sheet } from '@tableside/ui/layout';
import { Column, IconBadge, ListRow } from '@tableside/ui/primitives';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useCommand, useUnlockGuard } from '../../hooks/index.ts';
import { ExportCampaignSheet } from './archive/ExportCampaignSheet.tsx';
import { EditCampaignSheet } from './EditCampaignSheet.tsx';

interface CampaignMenuSheetProps {
  campaign: Campaign;
  onClose: () => void;
}

export function CampaignMenuSheet({ campaign, onClose }: CampaignMenuSheetProps): ReactNode {
  const [step, setStep] = useState<'menu' | 'edit' | 'export' | 'delete'>('menu');
  const runDelete = useCommand(deleteCampaign);
  const guardEditor = useUnlockGuard();

  if (step === 'edit') return <EditCampaignSheet campaign={campaign} onClose={onClose} />;
  if (step === 'export') return <ExportCampaignSheet campaign={campaign} onClose={onClose} />;

  if (step === 'delete') {
    return (
      <Confirmation
        isDestructive
        title="Delete this campaign?"
        message={`“${campaign.name}” will be deleted with everything in it. Only a backup or an export can bring it back.`}
        confirmLabel="Delete"
        onConfirm={() => runDelete(campaign.id, onClose)}
        onCancel={onClose}
      />
    );
  }

  return (
    <Sheet title={campaign.name} onClose={onClose}>
      <Column gap={6}>
        <ListRow
          title="Edit name and cover"
          leading={<IconBadge icon={Pencil} />}
          onPress={() => guardEditor(() => setStep('edit'))}
        />
        <ListRow
          title="Export campaign"
          subtitle="One file to keep, move or share"
          leading={<IconBadge icon={Share} />}
          onPress={() => setStep('export')}
        />
        <ListRow
          title="Delete campaign"
          leading={<IconBadge icon={Trash} color="danger" />}
          onPress={() => setStep('delete')}
        />
      </Column>
    </Sheet>
  );
}
