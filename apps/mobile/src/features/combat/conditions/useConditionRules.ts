import type { ConditionDefinition } from '@tableside/core/gameSystems';
import { useGameSystem } from '../../../hooks/index.ts';
import { useConditions } from '../../toolkit/packHooks.ts';

/** Lists the conditions of the content pack and those that only the tracker has. */
export function useConditionRules(): ConditionDefinition[] {
  const { extraConditions } = useGameSystem().combat;
  return [...(useConditions() ?? []), ...extraConditions];
}
