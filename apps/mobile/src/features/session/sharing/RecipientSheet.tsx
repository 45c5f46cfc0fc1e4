import { createPlayerHandout, type Handout } from '@tableside/core/handouts';
import { addTableHandout, sendPrivateHandout } from '@tableside/core/sharedHandouts';
import { formatDeviceName, type PairedDevice } from '@tableside/core/tableSession';
import { formatCount } from '@tableside/core/text';
import { SwitchRow } from '@tableside/ui/forms';
import { Sheet, useToast } from '@tableside/ui/layout';
import { Button, commonStyles, Notice, Section, Text } from '@tableside/ui/primitives';
import { useMutation } from '@tanstack/react-query';
import Cast from 'lucide-react-native/icons/cast';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useActiveCampaign, useAppCore, useErrorHandler } from '../../../hooks/index.ts';
import { useShowHandout } from '../../handouts/useShowHandout.ts';
import { DeviceAvatar } from '../DeviceAvatar.tsx';
import { usePlayerDevices } from '../sessionHooks.ts';

/** Returns the illustration of a document as a handout of its own. */
function extractArtHandout(handout: Handout): Handout | null {
  if (handout.kind !== 'document' || !handout.art) return null;
  return { kind: 'art', name: handout.title, art: handout.art };
}

interface RecipientSheetProps {
  handout: Handout;
  /** Offers "Show everyone" until a player is chosen. */
  canShowEveryone?: boolean;
  /** A preview of the handout. */
  children?: ReactNode;
  onClose: () => void;
}

/** Sends a handout to the whole table, or to the chosen players alone. */
export function RecipientSheet({
  handout: fullHandout,
  canShowEveryone,
  children,
  onClose,
}: RecipientSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const players = usePlayerDevices();
  const showHandout = useShowHandout();
  const showToast = useToast();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isArtOnly, setIsArtOnly] = useState(false);
  const artHandout = extractArtHandout(fullHandout);
  const handout = isArtOnly && artHandout ? artHandout : fullHandout;
  const deviceIds = selectedIds.filter((id) => players.some((player) => player.id === id));
  // The button must not become "Show everyone" because the only recipient has left.
  const haveRecipientsLeft = selectedIds.length > 0 && deviceIds.length === 0;

  function setSelected({ id }: PairedDevice, isSelected: boolean): void {
    setSelectedIds(
      isSelected ? [...deviceIds, id] : deviceIds.filter((deviceId) => deviceId !== id),
    );
  }

  async function shareHandout(audience: 'everyone' | 'selected'): Promise<void> {
    if (audience === 'everyone') {
      await runCommand(addTableHandout, { campaignId, handout: createPlayerHandout(handout) });
      return showHandout(handout);
    }
    await runCommand(sendPrivateHandout, { campaignId, handout, deviceIds });
    showToast({ message: `Sent privately to ${formatCount(deviceIds.length, 'player')}` });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareHandout,
    onSuccess: onClose,
    onError: useErrorHandler(),
  });

  return (
    <Sheet
      title="Who sees it?"
      subtitle={handout.kind === 'art' ? handout.name : handout.title}
      onClose={onClose}
      footer={
        canShowEveryone && selectedIds.length === 0 ? (
          <Button
            label="Show everyone"
            icon={Cast}
            isBusy={isPending}
            style={commonStyles.fill}
            onPress={() => mutate('everyone')}
          />
        ) : (
          <Button
            label={
              deviceIds.length === 0
                ? 'Choose players'
                : `Send to ${formatCount(deviceIds.length, 'player')}`
            }
            variant="primary"
            icon={Lock}
            disabled={deviceIds.length === 0}
            isBusy={isPending}
            style={commonStyles.fill}
            onPress={() => mutate('selected')}
          />
        )
      }
    >
      {haveRecipientsLeft && (
        <Notice level="warning" message="Everyone you chose has left the table." />
      )}
      {children}
      {artHandout && (
        <SwitchRow
          title="Picture only"
          subtitle="Sends the art and the name, without the text"
          isOn={isArtOnly}
          onChange={setIsArtOnly}
        />
      )}
      {players.length === 0 ? (
        <Text color="textMuted">
          To send this to one player alone, have them join with their phone.
        </Text>
      ) : (
        <Section title="Only these players">
          {players.map((player) => (
            <SwitchRow
              key={player.id}
              title={formatDeviceName(player, players)}
              leading={<DeviceAvatar deviceId={player.id} />}
              isOn={deviceIds.includes(player.id)}
              onChange={(isOn) => setSelected(player, isOn)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
