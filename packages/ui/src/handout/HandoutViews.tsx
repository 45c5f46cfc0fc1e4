import type { PlayerHandout } from '@tableside/core/handouts';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayArtwork } from '../playerView/DisplayArtwork.tsx';
import { createDisplayStyleHook, DISPLAY_MARGIN } from '../playerView/displayScale.ts';
import { commonStyles, createTitleStyle, Entrance, Text } from '../primitives/index.ts';
import { DocumentRendererContext } from './documentRendererContext.ts';
import { HandoutPicture } from './HandoutPicture.tsx';

const useStyles = createDisplayStyleHook((theme, scale) => ({
  backdrop: { flex: 1, backgroundColor: theme.colors.displayBackground },
  displayCaption: {
    ...createTitleStyle(theme, 56 * scale),
    paddingTop: 16 * scale,
    paddingHorizontal: DISPLAY_MARGIN.horizontal * scale,
    paddingBottom: DISPLAY_MARGIN.vertical * scale,
  },
  personalCaption: { padding: 12 },
}));

interface HandoutProps {
  handout: PlayerHandout;
}

interface DisplayHandoutProps extends HandoutProps {
  /** Applies to an illustration only. A picture would change size without its caption. */
  isCaptionHidden: boolean;
}

function CaptionedPicture({
  handout,
  isOnDisplay,
}: HandoutProps & { isOnDisplay: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <HandoutPicture handout={handout} />
      {handout.title !== '' && (
        <Text
          isCentered
          role="heading"
          variant="heading"
          style={isOnDisplay ? styles.displayCaption : styles.personalCaption}
        >
          {handout.title}
        </Text>
      )}
    </View>
  );
}

function DisplayContent({ handout, isCaptionHidden }: DisplayHandoutProps): ReactNode {
  const styles = useStyles();
  const DocumentRenderer = use(DocumentRendererContext);
  if (handout.kind === 'document') {
    return (
      <View style={[commonStyles.center, styles.backdrop]}>
        <DocumentRenderer isPaged handout={handout} />
      </View>
    );
  }
  if (handout.art?.imagePath === null) {
    return <DisplayArtwork art={handout.art} caption={isCaptionHidden ? null : handout.title} />;
  }
  return <CaptionedPicture isOnDisplay handout={handout} />;
}

/** Covers the table display. A replacement does not fade in, which would flash the scene behind. */
export function DisplayHandout(props: DisplayHandoutProps): ReactNode {
  return (
    <Entrance effect="fade" style={StyleSheet.absoluteFill}>
      <DisplayContent {...props} />
    </Entrance>
  );
}

/** Fills its parent on a player's own device. */
export function PersonalHandout({ handout }: HandoutProps): ReactNode {
  const DocumentRenderer = use(DocumentRendererContext);
  return (
    <Entrance key={handout.title} effect="fade" style={commonStyles.fill}>
      {handout.kind === 'document' ? (
        <DocumentRenderer isPaged={false} handout={handout} />
      ) : (
        <CaptionedPicture isOnDisplay={false} handout={handout} />
      )}
    </Entrance>
  );
}
