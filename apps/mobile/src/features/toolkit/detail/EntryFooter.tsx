import type { DocumentHandout } from '@tableside/core/handouts';
import {
  listHtmlRolls,
  listInlineLinks,
  parseRichText,
  type TextLink,
} from '@tableside/core/richText';
import { isDocumentEntry, setPin, type Entry } from '@tableside/core/toolkit';
import {
  Button,
  Column,
  commonStyles,
  IconButton,
  MaxFontScaleContext,
} from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import Dices from 'lucide-react-native/icons/dices';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useMemo, type ReactNode } from 'react';
import { useCommand, useWorkspace } from '../../../hooks/index.ts';
import { MatchingHandoutControls } from '../../handouts/HandoutControls.tsx';
import { useShowHandout } from '../../handouts/useShowHandout.ts';
import { ShareHandoutButton } from '../../session/sharing/ShareHandoutButton.tsx';
import {
  ACTION_BAR_MAX_FONT_SCALE,
  ActionBar,
  actionBarStyles,
  useIsActionBarNarrow,
} from '../ActionBar.tsx';
import { usePinnedIds } from '../entryHooks.ts';
import { useLinkSplitter } from './useLinkSplitter.ts';

function useDocumentLinks(entry: Entry): TextLink[] {
  const splitLinkRuns = useLinkSplitter(entry.id);
  const html = isDocumentEntry(entry) ? entry.content : '';
  return useMemo(() => listInlineLinks(parseRichText(html), splitLinkRuns), [html, splitLinkRuns]);
}

function PinButton({ entryId }: { entryId: string }): ReactNode {
  const { system } = useWorkspace();
  const runSetPin = useCommand(setPin);
  const isPinned = usePinnedIds()?.includes(entryId) ?? false;

  return (
    <IconButton
      label={isPinned ? 'Unpin' : 'Pin'}
      icon={isPinned ? PinOff : Pin}
      variant="secondary"
      size={48}
      onPress={() => runSetPin({ system, entryId, isPinned: !isPinned })}
    />
  );
}

interface EntryFooterProps {
  entry: Entry;
  /** Null disables "Send to display". */
  handout: DocumentHandout | null;
  rollAction?: { label: string; onPress: () => void };
}

/** An entry's rolls, links and main actions, and the buttons of `handout` while that is shown. */
export function EntryFooter({ entry, handout, rollAction }: EntryFooterProps): ReactNode {
  const showHandout = useShowHandout();
  // A generator has already rolled its dice.
  const rollableHtml = entry.kind === 'generator' ? '' : (handout?.html ?? '');
  const rolls = useMemo(() => listHtmlRolls(rollableHtml, entry.name), [rollableHtml, entry.name]);
  const links = useDocumentLinks(entry);
  const isNarrow = useIsActionBarNarrow();

  return (
    <MaxFontScaleContext value={ACTION_BAR_MAX_FONT_SCALE}>
      <Column gap={6} style={commonStyles.fill}>
        {handout && <MatchingHandoutControls title={handout.title} html={handout.html} />}
        <ActionBar rolls={rolls} links={links}>
          <PinButton entryId={entry.id} />
          {handout && <ShareHandoutButton createHandout={() => handout} />}
          <Button
            aria-label="Send to display"
            label={rollAction && isNarrow ? 'Send' : 'Send to display'}
            icon={Cast}
            variant={rollAction ? 'secondary' : 'primary'}
            disabled={handout === null}
            style={actionBarStyles.button}
            onPress={() => handout && showHandout(handout)}
          />
          {rollAction && (
            <Button {...rollAction} icon={Dices} variant="primary" style={actionBarStyles.button} />
          )}
        </ActionBar>
      </Column>
    </MaxFontScaleContext>
  );
}
