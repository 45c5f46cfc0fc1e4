import { useEffect } from 'react';
import { useServices } from './contexts.ts';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => (isEnabled ? keepAwake.acquire() : undefined), [keepAwake, isEnabled]);
}
