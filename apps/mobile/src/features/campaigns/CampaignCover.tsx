import type { CampaignDraft } from '@tableside/core/campaign';
import { Illustration } from '@tableside/ui/art';
import { MAX_HEADER_FONT_SCALE, MaxFontScaleContext, Text } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, ThemeProvider } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A longer name is set smaller, so that it does not cover the figure. */
const MAX_LARGE_NAME_LENGTH = 24;
/** Gives the text a contrast of 4.5:1 over a white picture. */
const SCRIM_OPACITY = 0.6;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  cover: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius },
  caption: {
    marginTop: 96,
    paddingHorizontal: 14,
    paddingBottom: 14,
    backgroundColor: applyOpacity(colors.scrim, SCRIM_OPACITY),
    boxShadow: `0 0 28px 16px ${applyOpacity(colors.scrim, SCRIM_OPACITY)}`,
  },
}));

interface CampaignCoverProps {
  campaign: CampaignDraft;
  details: string;
  minHeight?: number;
}

/** The cover art of a campaign, with its name in the title font of its game system. */
export function CampaignCover({ campaign, details, minHeight }: CampaignCoverProps): ReactNode {
  const styles = useStyles();
  const { name, system, cover } = campaign;

  return (
    <View style={[styles.cover, { minHeight }]}>
      <Illustration art={cover} figurePosition="right" style={StyleSheet.absoluteFill} />
      <View style={styles.caption}>
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
          <ThemeProvider systemId={system}>
            <Text variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}>{name}</Text>
          </ThemeProvider>
          <Text variant="caption">{details}</Text>
        </MaxFontScaleContext>
      </View>
    </View>
  );
}
