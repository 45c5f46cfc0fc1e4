import { requestedDifficultySchema, type ModeRequest } from '@tableside/core/backendApi';
import { capitalizeText } from '@tableside/core/text';
import { ChoiceField } from '@tableside/ui/forms';
import { Notice } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useParty } from '../party/useParty.ts';

export type RequestedDifficulty = ModeRequest<'encounter'>['difficulty'];

const DIFFICULTY_OPTIONS = requestedDifficultySchema.options.map((value) => ({
  value,
  label: capitalizeText(value),
}));

interface DifficultyFieldProps {
  value: RequestedDifficulty;
  onChange: (difficulty: RequestedDifficulty) => void;
}

export function DifficultyField(props: DifficultyFieldProps): ReactNode {
  return useParty()?.length === 0 ? (
    <Notice message="Add your party on the Campaign tab first, so the fight can be balanced." />
  ) : (
    <ChoiceField label="Difficulty" options={DIFFICULTY_OPTIONS} {...props} />
  );
}
