import { getHandoutName } from '@tableside/core/playerView';
import type { SharedHandout } from '@tableside/core/sharedHandouts';
import { formatDeviceName } from '@tableside/core/tableSession';
import { ImageViewer } from '@tableside/ui/chat';
import { Sheet } from '@tableside/ui/layout';
import { HandoutRow } from '@tableside/ui/personalDevice';
import { Button, Section } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import ImageUp from 'lucide-react-native/icons/image-up';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ImageImportButtons } from '../../../components/ImageImportButtons.tsx';
import { useServices } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { HandoutControls } from '../../handouts/HandoutControls.tsx';
import { HeaderButton } from '../HeaderButton.tsx';
import { usePlayerDevices } from '../sessionHooks.ts';
import { RecipientSheet } from './RecipientSheet.tsx';
import { useTakeBack } from './useTakeBack.ts';

const useStyles = createStyleHook(({ borderRadius }) => ({
  preview: { overflow: 'hidden', borderRadius },
}));

function SharedHandoutRow({ shared }: { shared: SharedHandout }): ReactNode {
  const players = usePlayerDevices();
  const takeBack = useTakeBack();
  const recipientNames = players
    .filter(({ id }) => shared.recipientIds.includes(id))
    .map((player) => formatDeviceName(player, players));

  return (
    <HandoutRow
      handout={shared.handout}
      subtitle={
        shared.isPrivate ? recipientNames.join(', ') || 'Players who have left' : 'Everyone'
      }
      actions={
        <Button
          isCompact
          label="Take back"
          aria-label={`Take back ${getHandoutName(shared.handout)}`}
          variant="quiet"
          onPress={() => takeBack(shared.id)}
        />
      }
    />
  );
}

function SharingSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const previewHeight = useWindowDimensions().height / 4;
  const { fileStore } = useServices();
  const sharedHandouts = useTableState((state) => state.sharedHandouts);
  const [imagePath, setImagePath] = useState<string | null>(null);

  return (
    <>
      <Sheet
        title="Share an image"
        subtitle="With everyone, or with the players you choose"
        onClose={onClose}
      >
        <ImageImportButtons usage="handout" onImport={(image) => setImagePath(image.imagePath)} />
        <HandoutControls />
        {sharedHandouts.length > 0 && (
          <Section title="Players can reopen">
            {[...sharedHandouts].reverse().map((shared) => (
              <SharedHandoutRow key={shared.id} shared={shared} />
            ))}
          </Section>
        )}
      </Sheet>
      {imagePath !== null && (
        <RecipientSheet
          canShowEveryone
          handout={{ kind: 'image', imagePath }}
          onClose={() => setImagePath(null)}
        >
          <View style={[styles.preview, { height: previewHeight }]}>
            <ImageViewer uri={fileStore.getUri(imagePath)} />
          </View>
        </RecipientSheet>
      )}
    </>
  );
}

export function ShareImageButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton
        label="Share an image"
        caption="Share"
        icon={ImageUp}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SharingSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
