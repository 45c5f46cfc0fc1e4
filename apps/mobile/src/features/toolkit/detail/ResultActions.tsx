import { createRandomArt } from '@tableside/core/art';
import { addLoot, createLootDrafts } from '@tableside/core/loot';
import { addNpc } from '@tableside/core/npcs';
import { addCharacter } from '@tableside/core/party';
import {
  convertToLoot,
  convertToNpc,
  convertToPirate,
  getGeneratorId,
  RECORD_GENERATOR_KEYS,
  type GeneratorEntry,
  type GeneratorResult,
  type RecordGeneratorKey,
  type RolledPart,
} from '@tableside/core/toolkit';
import { Button, commonStyles, Row } from '@tableside/ui/primitives';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  useActiveCampaign,
  useAppCore,
  useErrorHandler,
  useGameSystem,
  useServices,
} from '../../../hooks/index.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useOpenReference, useToolkitStore } from '../toolkitContext.tsx';

const LIST_NAMES: Record<RecordGeneratorKey, string> = {
  npc: 'NPCs',
  treasure: 'loot',
  character: 'party',
};

interface ResultActionsProps {
  entry: GeneratorEntry;
  result: GeneratorResult;
}

function SaveButton({
  entry,
  result,
  generatorKey,
}: ResultActionsProps & { generatorKey: RecordGeneratorKey }): ReactNode {
  const { random } = useServices();
  const { runCommand } = useAppCore();
  const { characterArtOptions } = useGameSystem();
  const campaignId = useActiveCampaign().id;
  const handleError = useErrorHandler();
  const store = useToolkitStore();
  const isSaved = useStore(store, (state) => state.savedResults.includes(result));

  function addRecord(): Promise<unknown> {
    const art = createRandomArt(random, characterArtOptions);
    switch (generatorKey) {
      case 'npc':
        return runCommand(addNpc, { campaignId, draft: { ...convertToNpc(result), art } });
      case 'character': {
        const sheet = convertToPirate(entry.content, result);
        return runCommand(addCharacter, { campaignId, draft: { sheet, art, source: 'manual' } });
      }
      case 'treasure': {
        const items = convertToLoot(result).map((item) => ({ ...item, qty: item.quantity }));
        return runCommand(addLoot, {
          campaignId,
          drafts: createLootDrafts({ source: 'table', items }),
        });
      }
    }
  }

  /** Marks `result` before the write, so that a second tap during the write adds nothing. */
  function saveResult(): void {
    const { savedResults } = store.getState();
    if (savedResults.includes(result)) return;
    store.setState({ savedResults: [...savedResults, result] });
    addRecord().catch((error: unknown) => {
      store.setState((state) => ({
        savedResults: state.savedResults.filter((item) => item !== result),
      }));
      handleError(error);
    });
  }

  return (
    <Button
      label={`${isSaved ? 'Added' : 'Add'} to ${LIST_NAMES[generatorKey]}`}
      icon={isSaved ? Check : Plus}
      disabled={isSaved}
      style={commonStyles.grow}
      onPress={saveResult}
    />
  );
}

/** Stores a result in the campaign, and opens the monsters and items that it names. */
export function ResultActions({ entry, result }: ResultActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const openReference = useOpenReference();
  const systemId = useGameSystem().id;
  const generatorKey = RECORD_GENERATOR_KEYS.find(
    (key) => getGeneratorId(systemId, key) === entry.id,
  );
  const linkedParts = result.parts.filter(({ monsterId, entryId }) => monsterId ?? entryId);

  function openPart({ monsterId, entryId }: RolledPart): void {
    if (monsterId !== null) navigation.navigate('Monster', { monsterId });
    if (entryId !== null) openReference(entryId);
  }

  return (
    <Row wraps>
      {generatorKey && <SaveButton entry={entry} result={result} generatorKey={generatorKey} />}
      {linkedParts.map((part) => (
        <Button
          key={part.label}
          label={part.text}
          aria-label={`Open ${part.text}`}
          icon={BookOpen}
          style={commonStyles.grow}
          onPress={() => openPart(part)}
        />
      ))}
    </Row>
  );
}
