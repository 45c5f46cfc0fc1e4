import { createRandomArt, type Art, type ArtOptions } from '@tableside/core/art';
import { Illustration } from '@tableside/ui/art';
import { IconButton } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PortraitPicker } from '../../../components/PortraitPicker.tsx';
import { useServices } from '../../../hooks/index.ts';

const useStyles = createStyleHook(({ borderRadius }) => ({
  preview: { height: 120, alignItems: 'flex-end', padding: 8, overflow: 'hidden', borderRadius },
}));

export function MonsterArtField({ options }: { options: ArtOptions }): ReactNode {
  const styles = useStyles();
  const { random } = useServices();
  const { value: art, onChange } = useController<{ art: Art }, 'art'>({ name: 'art' }).field;

  function shuffleBackdrop(): void {
    const { backdrop, seed } = createRandomArt(random, options);
    onChange({ ...art, backdrop, seed });
  }

  return (
    <>
      <View style={styles.preview}>
        <Illustration art={art} style={StyleSheet.absoluteFill} />
        {art.imagePath === null && (
          <IconButton label="Another backdrop" icon={Shuffle} onPress={shuffleBackdrop} />
        )}
      </View>
      <PortraitPicker art={art} figures={options.figures} onChange={onChange} />
    </>
  );
}
