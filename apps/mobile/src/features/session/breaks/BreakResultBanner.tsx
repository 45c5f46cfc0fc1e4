import {
  deleteBreak,
  extendBreak,
  selectParticipants,
  type TableBreak,
} from '@tableside/core/breaks';
import { Button, commonStyles } from '@tableside/ui/primitives';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { Banner } from '../Banner.tsx';
import { READY_STATUSES } from './RunningBreakSheet.tsx';

const EXTENSION_MINUTES = 5;

function listResultLines(tableBreak: TableBreak): string[] {
  return (['unanswered', 'notYet'] as const).flatMap((status) => {
    const names = selectParticipants(tableBreak, status).map(({ displayName }) => displayName);
    return names.length > 0 ? `${READY_STATUSES[status].label}: ${names.join(', ')}` : [];
  });
}

export function BreakResultBanner(): ReactNode {
  const tableBreak = useTableState((state) => state.tableBreak);
  const runExtend = useCommand(extendBreak);
  const runDelete = useCommand(deleteBreak);
  if (!tableBreak?.isOver) return null;

  const resultLines = listResultLines(tableBreak);
  const isEveryoneReady = tableBreak.participants.length > 0 && resultLines.length === 0;
  return (
    <Banner
      icon={Coffee}
      color={isEveryoneReady ? 'success' : 'accent'}
      title="The break is over"
      lines={isEveryoneReady ? ['Everyone is ready.'] : resultLines}
    >
      {!isEveryoneReady && (
        <Button
          isCompact
          label={`${EXTENSION_MINUTES} more minutes`}
          onPress={() => runExtend(EXTENSION_MINUTES)}
        />
      )}
      <Button
        isCompact
        label="Play on"
        variant="primary"
        style={commonStyles.grow}
        onPress={() => runDelete(tableBreak.id)}
      />
    </Banner>
  );
}
