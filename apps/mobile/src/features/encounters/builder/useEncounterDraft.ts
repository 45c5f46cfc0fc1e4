import {
  DEFAULT_ENCOUNTER_NAME,
  encounterDraftSchema,
  saveEncounter,
  type Encounter,
  type EncounterDraft,
} from '@tableside/core/encounters';
import { createId } from '@tableside/core/random';
import { useState } from 'react';
import {
  useActiveCampaign,
  useCommand,
  useServices,
  useUnlockGuard,
} from '../../../hooks/index.ts';

const EMPTY_DRAFT = encounterDraftSchema.parse({ name: DEFAULT_ENCOUNTER_NAME, entries: [] });

function clearDefaultName(draft: EncounterDraft): EncounterDraft {
  return draft.name === DEFAULT_ENCOUNTER_NAME ? { ...draft, name: '' } : draft;
}

export function applyDefaultName(draft: EncounterDraft): EncounterDraft {
  return { ...draft, name: draft.name.trim() || DEFAULT_ENCOUNTER_NAME };
}

export type ChangeDraft = (changes: Partial<EncounterDraft>) => void;

/** Edits `encounter`, or a new one that is created by the first change. Every change is saved. */
export function useEncounterDraft(encounter: Encounter | undefined): [EncounterDraft, ChangeDraft] {
  const campaignId = useActiveCampaign().id;
  const { random } = useServices();
  const guardEditor = useUnlockGuard();
  const runSave = useCommand(saveEncounter);
  const [encounterId] = useState(() => encounter?.id ?? createId(random));
  const [draft, setDraft] = useState(() => clearDefaultName(encounter ?? EMPTY_DRAFT));

  const changeDraft: ChangeDraft = (changes) =>
    guardEditor(() => {
      const nextDraft = { ...draft, ...changes };
      const namedDraft = applyDefaultName(nextDraft);
      // saveEncounter reports an invalid change. Keeping it would make every later save fail too.
      if (encounterDraftSchema.safeParse(namedDraft).success) setDraft(nextDraft);
      runSave({ campaignId, encounterId, draft: namedDraft });
    });

  return [draft, changeDraft];
}
