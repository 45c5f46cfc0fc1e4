import type { DocumentEntry } from '@tableside/core/toolkit';
import { DocumentTitle, Parchment, RichText, TaperedRule } from '@tableside/ui/richText';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { useRollDice } from '../../dice/useRollDice.ts';
import { useOpenReference } from '../toolkitContext.tsx';
import { useLinkSplitter } from './useLinkSplitter.ts';

const useStyles = createStyleHook(({ borderRadius }) => ({
  page: { flexGrow: 1, gap: 8, padding: 16, borderRadius },
}));

interface DocumentBodyProps {
  entry: DocumentEntry;
  hasTitle?: boolean;
}

export function DocumentBody({ entry, hasTitle }: DocumentBodyProps): ReactNode {
  const styles = useStyles();
  const rollDice = useRollDice();
  const openReference = useOpenReference();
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
        onOpenLink={({ id }) => openReference(id)}
      />
    </Parchment>
  );
}
