import { createLinkSplitter, type SplitLinkRuns } from '@tableside/core/richText';
import { getEntrySystemId } from '@tableside/core/toolkit';
import { useMemo } from 'react';
import { useWorkspace } from '../../../hooks/index.ts';
import { useTextLinks } from '../packHooks.ts';

/** Links conditions wherever they are named, and spells where the source sets them in italics. */
export function useLinkSplitter(ownEntryId: string): SplitLinkRuns {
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
