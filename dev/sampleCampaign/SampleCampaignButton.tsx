import { useAppCore, useErrorHandler, useWorkspace } from '@tableside/mobile/hooks';
import { Button } from '@tableside/ui/primitives';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createSampleCampaign } from './index.ts';

export function SampleCampaignButton(): ReactNode {
  const core = useAppCore();
  const { defaultSystem } = useWorkspace().settings;
  const { mutate, isPending } = useMutation({
    mutationFn: () => createSampleCampaign(core, defaultSystem),
    onError: useErrorHandler(),
  });
  return <Button label="Add sample campaign" isBusy={isPending} onPress={mutate} />;
}
