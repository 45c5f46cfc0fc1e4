import type { ChatMessage } from '@tableside/core/chat';
import { listThreadMessages } from '@tableside/core/messages';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppCore } from '../../../hooks/index.ts';

const PAGE_SIZE = 50;

interface ThreadMessages {
  /** Undefined while the first page loads. */
  messages: ChatMessage[] | undefined;
  hasEarlierMessages: boolean;
  loadEarlierMessages: () => void;
}

export function useThreadMessages(deviceId: string): ThreadMessages {
  const { reader } = useAppCore();
  const [messageCount, setMessageCount] = useState(PAGE_SIZE);
  const { data } = useQuery({
    queryKey: ['messages', deviceId, messageCount],
    // One extra row tells whether there is an earlier page.
    queryFn: () => listThreadMessages(reader, deviceId, messageCount + 1),
    placeholderData: keepPreviousData,
  });

  return {
    messages: data?.slice(-messageCount),
    hasEarlierMessages: data !== undefined && data.length > messageCount,
    loadEarlierMessages: () => setMessageCount(messageCount + PAGE_SIZE),
  };
}
