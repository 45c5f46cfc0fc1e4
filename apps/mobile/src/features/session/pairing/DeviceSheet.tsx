import { zodResolver } from '@hookform/resolvers/zod';
import { linkCharacter } from '@tableside/core/characterLinks';
import { removeDevice, renameDevice, type PairedDevice } from '@tableside/core/tableSession';
import { nameSchema } from '@tableside/core/validation';
import { FormChoiceField, FormTextField } from '@tableside/ui/forms';
import { Confirmation } from '@tableside/ui/layout';
import { Button } from '@tableside/ui/primitives';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useActiveCampaign, useAppCore, useCommand } from '../../../hooks/index.ts';
import { useParty } from '../../party/useParty.ts';
import { useCharacterLink, useDeviceName } from '../sessionHooks.ts';
import { ReattachSection } from './ReattachSection.tsx';

const deviceFormSchema = z.object({ displayName: nameSchema, characterId: z.string().nullable() });

function CharacterField(): ReactNode {
  const party = useParty() ?? [];
  const characterOptions = party.map(({ id, sheet }) => ({ value: id, label: sheet.name }));
  return (
    <FormChoiceField
      name="characterId"
      label="Plays"
      hint={
        party.length > 0
          ? 'A linked player is told when they are next, and can send their initiative.'
          : 'To link a character, first add it to the party on the Campaign tab.'
      }
      options={[{ value: null, label: 'No character' }, ...characterOptions]}
    />
  );
}

interface DeviceSheetProps {
  device: PairedDevice;
  onClose: () => void;
}

export function DeviceSheet({ device, onClose }: DeviceSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const link = useCharacterLink(device.id);
  const deviceName = useDeviceName(device);
  const runRemove = useCommand(removeDevice);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useForm({
    resolver: zodResolver(deviceFormSchema),
    defaultValues: { displayName: device.displayName, characterId: link?.characterId ?? null },
  });

  async function saveDevice({
    displayName,
    characterId,
  }: z.infer<typeof deviceFormSchema>): Promise<void> {
    await runCommand(renameDevice, { id: device.id, displayName });
    await runCommand(linkCharacter, { campaignId, deviceId: device.id, characterId });
    onClose();
  }

  return (
    <>
      <FormSheet
        title={deviceName}
        form={form}
        submitLabel="Save"
        secondaryAction={
          <Button
            label="Remove"
            variant="secondaryDanger"
            icon={Trash}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        }
        onSubmit={saveDevice}
        onClose={onClose}
      >
        <FormTextField name="displayName" label="Name" />
        {device.kind === 'player' && <CharacterField />}
        <ReattachSection device={device} />
      </FormSheet>
      {isConfirmingRemoval && (
        <Confirmation
          isDestructive
          title="Remove this device?"
          message={`“${deviceName}” is disconnected at once. It can join again until you issue a new code.`}
          confirmLabel="Remove device"
          onConfirm={() => runRemove(device.id, onClose)}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
