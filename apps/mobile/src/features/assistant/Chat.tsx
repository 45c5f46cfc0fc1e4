import { describeRequest, listExchanges } from '@tableside/core/assistant';
import type { AiRequest } from '@tableside/core/backendApi';
import {
  Button,
  Card,
  Column,
  EmptyState,
  LoadingState,
  Row,
  Text,
} from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING, useTheme } from '@tableside/ui/theme';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator, ScrollView, View } from 'react-native';
import { useActiveCampaign, useTopicQuery } from '../../hooks/index.ts';
import { CHAT_MODE_DETAILS } from './chatModes.ts';
import { Composer, type ComposerProps } from './Composer.tsx';
import { FailureNotice } from './FailureNotice.tsx';
import { ResultCard } from './results/ResultCard.tsx';
import { useAiRequest } from './useAiRequest.ts';
import { useScrollToEnd } from './useScrollToEnd.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: 20, padding: SCREEN_PADDING },
  request: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius,
    borderBottomRightRadius: 4,
    backgroundColor: colors.activeSurface,
  },
  examples: { flexShrink: 1 },
}));

function Exchange({
  requestText,
  children,
}: {
  requestText: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column>
      <View style={styles.request}>
        <Text selectable>{requestText}</Text>
      </View>
      {children}
    </Column>
  );
}

function ProgressCard(): ReactNode {
  const { colors } = useTheme();
  return (
    <Card>
      <Row gap={12}>
        <ActivityIndicator color={colors.accent} />
        <Text color="textMuted">Thinking…</Text>
      </Row>
    </Card>
  );
}

type ChatProps = Pick<ComposerProps, 'mode' | 'difficulty' | 'modeBar' | 'difficultyField'>;

export function Chat({ mode, ...composerProps }: ChatProps): ReactNode {
  const styles = useStyles();
  const campaign = useActiveCampaign();
  const exchanges = useTopicQuery(['assistant', campaign.id], ({ reader }) =>
    listExchanges(reader, campaign.id),
  );
  const {
    pendingRequest,
    campaignFailure: failure,
    sendRequest,
  } = useAiRequest(() => AccessibilityInfo.announceForAccessibility('The assistant has answered'));
  const [text, setText] = useState('');
  const scrollProps = useScrollToEnd(`${exchanges?.at(-1)?.id} ${Boolean(pendingRequest)}`);
  if (exchanges === undefined) return <LoadingState />;

  const { figure, title, description, examples } = CHAT_MODE_DETAILS[mode];
  const isEmpty = exchanges.length === 0 && !pendingRequest && !failure;

  function restorePrompt(request: AiRequest): void {
    if ('prompt' in request) setText(request.prompt);
  }

  return (
    <>
      {isEmpty ? (
        <EmptyState figure={figure} title={title} message={description}>
          <Column gap={6} style={styles.examples}>
            {examples[campaign.system].map((example) => (
              <Button
                key={example}
                isCompact
                variant="quiet"
                label={example}
                onPress={() => setText(example)}
              />
            ))}
          </Column>
        </EmptyState>
      ) : (
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {exchanges.map((exchange) => (
            <Exchange key={exchange.id} requestText={exchange.requestText}>
              <ResultCard exchange={exchange} />
            </Exchange>
          ))}
          {failure && (
            <Exchange requestText={describeRequest(failure.request)}>
              <FailureNotice
                failure={failure}
                onEdit={
                  failure.request.mode === 'scan' ? undefined : () => restorePrompt(failure.request)
                }
              />
            </Exchange>
          )}
          {pendingRequest && (
            <Exchange requestText={describeRequest(pendingRequest)}>
              <ProgressCard />
            </Exchange>
          )}
        </ScrollView>
      )}
      <Composer
        mode={mode}
        text={text}
        isBusy={pendingRequest !== undefined}
        previousExchange={exchanges.at(-1)}
        onChangeText={setText}
        onSend={sendRequest}
        {...composerProps}
      />
    </>
  );
}
