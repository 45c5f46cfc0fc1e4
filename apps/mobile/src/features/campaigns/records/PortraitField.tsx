import type { Art } from '@tableside/core/art';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PortraitPicker } from '../../../components/PortraitPicker.tsx';
import { useGameSystem } from '../../../hooks/index.ts';

/** A `PortraitPicker` for the value at "art" in the enclosing `FormProvider`. */
export function PortraitField(): ReactNode {
  const { figures } = useGameSystem().characterArtOptions;
  const { field } = useController<{ art: Art }, 'art'>({ name: 'art' });
  return <PortraitPicker art={field.value} figures={figures} onChange={field.onChange} />;
}
