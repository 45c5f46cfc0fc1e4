import { createRandomArt } from '@tableside/core/art';
import type { CampaignDraft } from '@tableside/core/campaign';
import { getGameSystem, type GameSystemId } from '@tableside/core/gameSystems';
import { Illustration } from '@tableside/ui/art';
import { FormField, IconButton } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ImageImportButtons } from '../../components/ImageImportButtons.tsx';
import { useServices } from '../../hooks/index.ts';

const useStyles = createStyleHook(({ borderRadius }) => ({
  preview: {
    height: 150,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 8,
    overflow: 'hidden',
    borderRadius,
  },
}));

export function CoverField({ systemId }: { systemId: GameSystemId }): ReactNode {
  const styles = useStyles();
  const { random } = useServices();
  const { field } = useController<CampaignDraft, 'cover'>({ name: 'cover' });

  function shuffleCover(): void {
    field.onChange(createRandomArt(random, getGameSystem(systemId).coverArtOptions));
  }

  return (
    <FormField label="Cover" hint="The display shows it between scenes.">
      <View style={styles.preview}>
        <Illustration art={field.value} style={StyleSheet.absoluteFill} />
        <IconButton label="Shuffle cover" icon={Shuffle} onPress={shuffleCover} />
      </View>
      <ImageImportButtons
        usage="handout"
        onImport={({ imagePath }) => field.onChange({ ...field.value, imagePath })}
      />
    </FormField>
  );
}
