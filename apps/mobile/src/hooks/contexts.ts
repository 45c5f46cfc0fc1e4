import type { AppCore } from '@tableside/core/appCore';
import type { Campaign } from '@tableside/core/campaign';
import { getGameSystem, type GameSystem } from '@tableside/core/gameSystems';
import type { Workspace } from '@tableside/core/settings';
import { createContext, use, type Context } from 'react';
import type { Services } from '../services/services.ts';

/** Returns a context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useContextValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useContextValue];
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [AppCoreContext, useAppCore] = createRequiredContext<AppCore>('AppCoreContext');
export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<Workspace>('WorkspaceContext');

/** For the screens that exist only while a campaign is active. */
export function useActiveCampaign(): Campaign {
  const { campaign } = useWorkspace();
  if (campaign === null) throw new Error('useActiveCampaign requires an active campaign');
  return campaign;
}

export function useGameSystem(): GameSystem {
  return getGameSystem(useWorkspace().system);
}
