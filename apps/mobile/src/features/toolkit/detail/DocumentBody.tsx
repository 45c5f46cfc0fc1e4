import { createLinkSplitter, type SplitLinkRuns } from '@tableside/core/richText';
import { getEntrySystemId, type DocumentEntry } from '@tableside/core/toolkit';
import { DocumentTitle, Parchment, RichText, TaperedRule } from '@tableside/ui/richText';
import { createStyleHook } from '@tableside/ui/theme';
import { useMemo, type ReactNode } from 'react';
import { useWorkspace } from '../../../hooks/index.ts';
import { useRollDice } from '../../dice/useRollDice.ts';
import { useTextLinks } from '../packHooks.ts';

const useStyles = createStyleHook(({ borderRadius }) => ({
  page: { flexGrow: 1, gap: 8, padding: 16, borderRadius },
}));

/** Links conditions wherever they are named, and spells where the source sets them in italics. */
function useLinkSplitter(ownEntryId: string): SplitLinkRuns {
  const { system } = useWorkspace();
  const allLinks = useTextLinks(getEntrySystemId(ownEntryId) ?? system);
  return useMemo(() => {
    const links = (allLinks ?? []).filter(({ id }) => id !== ownEntryId);
    const splitConditions = createLinkSplitter(links.filter(({ kind }) => kind === 'condition'));
    return (run) => {
      const link =
        run.isItalic && links.find(({ name }) => name.toLowerCase() === run.text.toLowerCase());
      return link ? [{ ...run, link }] : splitConditions(run);
    };
  }, [allLinks, ownEntryId]);
}

interface DocumentBodyProps {
  entry: DocumentEntry;
  hasTitle?: boolean;
  onOpenLink: (entryId: string) => void;
}

export function DocumentBody({ entry, hasTitle, onOpenLink }: DocumentBodyProps): ReactNode {
  const styles = useStyles();
  const rollDice = useRollDice();
  const splitLinkRuns = useLinkSplitter(entry.id);

  return (
    <Parchment style={styles.page}>
      {hasTitle && (
        <>
          <DocumentTitle title={entry.name} />
          <TaperedRule height={3} />
        </>
      )}
      <RichText
        html={entry.content}
        rollLabel={entry.name}
        splitLinkRuns={splitLinkRuns}
        onRoll={rollDice}
        onOpenLink={({ id }) => onOpenLink(id)}
      />
    </Parchment>
  );
}
