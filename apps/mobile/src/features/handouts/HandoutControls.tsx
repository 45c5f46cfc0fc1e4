import { closeHandout, turnHandoutPage, type PlayerHandout } from '@tableside/core/handouts';
import { sanitizeHtml } from '@tableside/core/richText';
import { isSameHandout } from '@tableside/core/sharedHandouts';
import { Button, commonStyles, IconButton, Row, Text } from '@tableside/ui/primitives';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useActiveCampaign, useCommand } from '../../hooks/index.ts';
import { useTableState } from '../displayBar/tableHooks.ts';
import { useTakeBack } from '../session/sharing/useTakeBack.ts';
import { useHandoutBannerStore } from './handoutBannerContext.tsx';
import { HandoutStatus } from './HandoutStatus.tsx';

/** Appears if players have kept a copy of `handout`, which closing it would leave with them. */
function TakeBackButton({ handout }: { handout: PlayerHandout }): ReactNode {
  const takeBack = useTakeBack();
  const sharedHandouts = useTableState((state) => state.sharedHandouts);
  const copy = sharedHandouts.find((row) => !row.isPrivate && isSameHandout(row.handout, handout));
  if (copy === undefined) return null;

  return (
    <Button
      isCompact
      label="Take back"
      icon={Undo2}
      style={commonStyles.grow}
      onPress={() => takeBack(copy.id)}
    />
  );
}

interface HandoutButtonsProps {
  handout: PlayerHandout;
  /** Makes "Close handout" an icon, and omits "Take back". */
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
        <>
          <Button isCompact style={commonStyles.grow} {...closeProps} />
          <TakeBackButton handout={handout} />
        </>
      )}
    </Row>
  );
}

/** The buttons of the shown handout, if there is one, as part of a screen. They replace the banner. */
export function HandoutControls({ isCompact }: Pick<HandoutButtonsProps, 'isCompact'>): ReactNode {
  const handout = useTableState((state) => state.handout);
  const bannerStore = useHandoutBannerStore();
  const { isOpen: isBannerOpen } = useStore(bannerStore);
  useLayoutEffect(() => {
    if (isBannerOpen) bannerStore.setState({ isOpen: false });
  }, [bannerStore, isBannerOpen]);
  return handout && <HandoutButtons handout={handout} isCompact={isCompact} />;
}

interface MatchingHandoutControlsProps {
  title: string;
  /** Distinguishes the results of one table or generator, which can have the same title. */
  html?: string;
}

/** The status and the buttons of the shown handout, if it matches. */
export function MatchingHandoutControls({ title, html }: MatchingHandoutControlsProps): ReactNode {
  const handout = useTableState((state) => state.handout);
  if (handout?.title !== title) return null;
  if (html !== undefined && handout.html !== sanitizeHtml(html)) return null;

  return (
    <Row>
      <View style={commonStyles.fill}>
        <HandoutStatus handout={handout} />
      </View>
      <HandoutControls isCompact />
    </Row>
  );
}
