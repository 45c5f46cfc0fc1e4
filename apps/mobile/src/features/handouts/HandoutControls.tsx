import { closeHandout, turnHandoutPage, type PlayerHandout } from '@tableside/core/handouts';
import { sanitizeHtml } from '@tableside/core/richText';
import { Button, commonStyles, IconButton, Row, Text } from '@tableside/ui/primitives';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useActiveCampaign, useCommand } from '../../hooks/index.ts';
import { useTableState } from '../displayBar/tableHooks.ts';
import { useHandoutBannerStore } from './handoutBannerContext.tsx';
import { HandoutStatus } from './HandoutStatus.tsx';

const styles = StyleSheet.create({ status: { flexGrow: 100, flexBasis: 300 } });

interface HandoutButtonsProps {
  handout: PlayerHandout;
  /** Makes "Close handout" an icon. */
  isCompact?: boolean;
}

export function HandoutButtons({ handout, isCompact }: HandoutButtonsProps): ReactNode {
  const campaignId = useActiveCampaign().id;
  const turnPage = useCommand(turnHandoutPage);
  const runClose = useCommand(closeHandout);
  const { pageIndex, pageCount } = handout;
  const closeProps = { label: 'Close handout', icon: X, onPress: (): void => runClose(campaignId) };

  return (
    <Row wraps={!isCompact}>
      {pageCount > 1 && (
        <Row style={commonStyles.grow}>
          <IconButton
            label="Previous page"
            icon={ChevronLeft}
            variant="secondary"
            disabled={pageIndex === 0}
            onPress={() => turnPage({ campaignId, step: -1 })}
          />
          <Text
            isCentered
            variant="control"
            aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
            style={commonStyles.grow}
          >
            {`${pageIndex + 1} / ${pageCount}`}
          </Text>
          <IconButton
            label="Next page"
            icon={ChevronRight}
            variant="primary"
            disabled={pageIndex === pageCount - 1}
            onPress={() => turnPage({ campaignId, step: 1 })}
          />
        </Row>
      )}
      {isCompact ? (
        <IconButton variant="secondary" {...closeProps} />
      ) : (
        <Button isCompact style={commonStyles.grow} {...closeProps} />
      )}
    </Row>
  );
}

/** The buttons of the shown handout, if there is one, as part of a screen. They replace the banner. */
export function HandoutControls(): ReactNode {
  const handout = useTableState((state) => state.handout);
  const bannerStore = useHandoutBannerStore();
  const { isOpen: isBannerOpen } = useStore(bannerStore);
  useLayoutEffect(() => {
    if (isBannerOpen) bannerStore.setState({ isOpen: false });
  }, [bannerStore, isBannerOpen]);
  return handout && <HandoutButtons handout={handout} />;
}

interface MatchingHandoutControlsProps {
  title: string;
  /** Distinguishes the results of one table or generator, which can have the same title. */
  html?: string;
}

/** The status and the buttons of the shown handout, if it matches. They share a row if they fit. */
export function MatchingHandoutControls({ title, html }: MatchingHandoutControlsProps): ReactNode {
  const handout = useTableState((state) => state.handout);
  if (handout?.title !== title) return null;
  if (html !== undefined && handout.html !== sanitizeHtml(html)) return null;

  return (
    <Row wraps>
      <View style={styles.status}>
        <HandoutStatus handout={handout} />
      </View>
      <View style={[commonStyles.grow, commonStyles.shrink]}>
        <HandoutControls />
      </View>
    </Row>
  );
}
