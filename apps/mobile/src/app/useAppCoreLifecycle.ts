import { openAppCore, type AppCore } from '@tableside/core/appCore';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ReopenOutcome, ReopenTask } from '../features/backups/reopenContext.ts';
import { useServices } from '../hooks/index.ts';
import type { Services } from '../services/services.ts';
import { createQueryClient } from './createQueryClient.ts';

type OpenResult = { outcome: ReopenOutcome | null } & (
  { core: AppCore; queryClient: QueryClient } | { core: null; error: unknown }
);

interface AppCoreLifecycle {
  /** Null while the core opens. */
  result: OpenResult | null;
  reopenApp: (task?: ReopenTask) => void;
}

function runTask(task: ReopenTask): Promise<ReopenOutcome> {
  return task().then(
    (message) => ({ message, isError: false }),
    ({ message }: Error) => ({ message, isError: true }),
  );
}

async function openCore(services: Services, task?: ReopenTask): Promise<OpenResult> {
  const outcome = task ? await runTask(task) : null;
  try {
    const core = await openAppCore(services);
    return { outcome, core, queryClient: createQueryClient(core.changeBus) };
  } catch (error) {
    services.errorReporter.report(error);
    return { outcome, core: null, error };
  }
}

/** Keeps one `AppCore` open while the component is mounted. */
export function useAppCoreLifecycle(): AppCoreLifecycle {
  const services = useServices();
  const [request, setRequest] = useState<{ task?: ReopenTask }>({});
  const [result, setResult] = useState<OpenResult | null>(null);
  const pendingCloseRef = useRef(Promise.resolve());

  useEffect(() => {
    const pendingResult = pendingCloseRef.current.then(() => openCore(services, request.task));
    void pendingResult.then(setResult);

    return () => {
      pendingCloseRef.current = pendingResult
        .then(({ core }) => core?.close())
        .catch(services.errorReporter.report);
    };
  }, [services, request]);

  return {
    result,
    reopenApp(task) {
      setResult(null);
      setRequest({ task });
    },
  };
}
