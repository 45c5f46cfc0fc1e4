import { listBackups, type Backup } from '@tableside/core/backups';
import { useServices, useTopicQuery } from '../../hooks/index.ts';

export function useBackups(): Backup[] | undefined {
  const { fileStore } = useServices();
  return useTopicQuery(['backups'], () => listBackups(fileStore));
}
