import type { ReadyStatus } from '@tableside/core/breaks';
import type { PlayerBreak } from '@tableside/core/playerView';
import type { OutboxEntry, SessionClient } from '@tableside/core/sessionClient';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CountdownText } from '../countdown/index.ts';
import { formatReadyTally } from '../playerView/index.ts';
import { Button, commonStyles, IconBadge, Row, Text } from '../primitives/index.ts';
import { PromptCard } from './PromptCard.tsx';

const ANSWERS = [
  { status: 'notYet', label: 'Not yet', selectedVariant: 'primary' },
  { status: 'ready', label: 'Ready', selectedVariant: 'success' },
] as const;

/** An answer that has not reached the host yet takes precedence. */
function getOwnStatus(tableBreak: PlayerBreak, entries: readonly OutboxEntry[]): ReadyStatus {
  let status = tableBreak.ownStatus;
  for (const { request } of entries) {
    if (request.t === 'ready' && request.breakId === tableBreak.id) {
      status = request.ok ? 'ready' : 'notYet';
    }
  }
  return status;
}

interface ReadyCheckProps {
  client: SessionClient;
  tableBreak: PlayerBreak;
}

export function ReadyCheck({ client, tableBreak }: ReadyCheckProps): ReactNode {
  const ownStatus = getOwnStatus(tableBreak, useStore(client.outboxStore));
  return (
    <PromptCard>
      <Row gap={10}>
        <IconBadge icon={Coffee} color="accent" />
        <View style={commonStyles.fill}>
          <Text role="heading" variant="heading">
            Break
          </Text>
          <Text variant="caption" color="textMuted">
            {formatReadyTally(tableBreak.readyCount, tableBreak.participantCount)}
          </Text>
        </View>
        <CountdownText endsAt={tableBreak.endsAt} fontSize={36} />
      </Row>
      <Row role="radiogroup" aria-label="Are you ready?">
        {ANSWERS.map(({ status, label, selectedVariant }) => (
          <Button
            key={status}
            role="radio"
            aria-checked={status === ownStatus}
            label={label}
            icon={status === ownStatus ? Check : undefined}
            variant={status === ownStatus ? selectedVariant : 'secondary'}
            style={commonStyles.fill}
            onPress={() => client.sendReadyAnswer(tableBreak.id, status === 'ready')}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted" isCentered>
        It ends once everyone has answered.
      </Text>
    </PromptCard>
  );
}
