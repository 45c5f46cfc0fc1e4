import { createEntryHandout, ENTRY_CATEGORIES, type DocumentEntry } from '@tableside/core/toolkit';
import { Pane, SafeArea, ScrollArea } from '@tableside/ui/layout';
import { EmptyState, LoadingState } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../../navigation/routes.ts';
import { useEntry } from '../entryHooks.ts';
import { DocumentBody } from './DocumentBody.tsx';
import { EntryFooter } from './EntryFooter.tsx';
import { GeneratorPane } from './GeneratorPane.tsx';
import { TablePane } from './TablePane.tsx';

function DocumentPane({ entry, onBack }: { entry: DocumentEntry; onBack?: () => void }): ReactNode {
  const { facets } = entry;
  return (
    <Pane
      title={ENTRY_CATEGORIES[entry.kind]}
      subtitle={(facets.Topic ?? facets.School ?? facets.Type)?.join(', ')}
      footer={<EntryFooter entry={entry} handout={createEntryHandout(entry)} />}
      onBack={onBack}
    >
      <ScrollArea>
        <DocumentBody hasTitle entry={entry} />
      </ScrollArea>
    </Pane>
  );
}

/** An open entry: a pushed screen if `onBack` is given, and otherwise the detail pane. */
export function EntryPane({
  entryId,
  onBack,
}: {
  entryId: string;
  onBack?: () => void;
}): ReactNode {
  const entry = useEntry(entryId);
  if (!entry) {
    return (
      <Pane title={onBack ? 'Toolkit' : ' '} onBack={onBack}>
        {entry === null ? (
          <EmptyState figure="rolling-dices" title="This table was deleted" />
        ) : (
          <LoadingState />
        )}
      </Pane>
    );
  }

  if (entry.kind === 'table') return <TablePane entry={entry} onBack={onBack} />;
  if (entry.kind === 'generator') return <GeneratorPane entry={entry} onBack={onBack} />;
  return <DocumentPane entry={entry} onBack={onBack} />;
}

export function EntryScreen({ route, navigation }: RootScreenProps<'ToolkitEntry'>): ReactNode {
  const { entryId } = route.params;
  return (
    <SafeArea>
      <EntryPane key={entryId} entryId={entryId} onBack={navigation.goBack} />
    </SafeArea>
  );
}
