import { zodResolver } from '@hookform/resolvers/zod';
import {
  MONSTER_ART_OPTIONS,
  monsterFormSchema,
  type CustomMonsterValues,
} from '@tableside/core/bestiary';
import { getGameSystem } from '@tableside/core/gameSystems';
import { useToast, useWindowLayout } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { STATBLOCK_FIELDS } from '../gameSystems/statblockFields.ts';
import { MonsterArtField } from './MonsterArtField.tsx';
import { UnreadNotices, type UnreadParts } from './UnreadNotices.tsx';

interface MonsterFormSheetProps extends UnreadParts {
  title: string;
  initialValues: CustomMonsterValues;
  onSubmit: (values: CustomMonsterValues) => Promise<void>;
  onClose: () => void;
}

export function MonsterFormSheet({
  initialValues: { statblock, art },
  unreadFields,
  unreadText,
  ...sheetProps
}: MonsterFormSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(monsterFormSchema),
    defaultValues: { statblock, art },
    mode: unreadFields?.length ? 'onChange' : 'onSubmit',
  });
  const StatblockFields = STATBLOCK_FIELDS[statblock.system];
  const showToast = useToast();
  // In a short window, leading art would push every input out of view.
  const { isShort } = useWindowLayout();
  const artField = <MonsterArtField options={MONSTER_ART_OPTIONS[statblock.system]} />;

  /** An unread choice, such as the threat, cannot take focus, so its error can be out of view. */
  function reportUnreadFields(): void {
    if (unreadFields?.length) showToast({ message: 'Fill in the marked fields.', isError: true });
  }

  return (
    <FormSheet
      form={form}
      subtitle={getGameSystem(statblock.system).name}
      submitLabel="Save monster"
      onInvalid={reportUnreadFields}
      {...sheetProps}
    >
      <UnreadNotices unreadFields={unreadFields} unreadText={unreadText} />
      {!isShort && artField}
      <StatblockFields />
      {isShort && artField}
    </FormSheet>
  );
}
