import { zodResolver } from '@hookform/resolvers/zod';
import { breakMinutesSchema, startBreak } from '@tableside/core/breaks';
import { FormChoiceField, FormNumberField } from '@tableside/ui/forms';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useAppCore } from '../../../hooks/index.ts';

const DURATION_OPTIONS = [1, 5, 10, 15, 30].map((value) => ({ value, label: `${value} min` }));
const formSchema = z.object({ minuteCount: breakMinutesSchema });

interface StartBreakSheetProps {
  onStart: () => void;
  onClose: () => void;
}

export function StartBreakSheet({ onStart, onClose }: StartBreakSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { minuteCount: 10 } });

  return (
    <FormSheet
      title="Take a break"
      subtitle="A countdown with a ready check"
      form={form}
      submitLabel="Start break"
      onSubmit={({ minuteCount }) => runCommand(startBreak, minuteCount).then(onStart)}
      onClose={onClose}
    >
      <FormChoiceField
        name="minuteCount"
        label="Length"
        options={DURATION_OPTIONS}
        error={undefined}
      />
      <FormNumberField
        name="minuteCount"
        label="Minutes"
        hint="The break ends sooner once every player has answered."
      />
    </FormSheet>
  );
}
