import type { Art } from '@tableside/core/art';
import type { AssistantExchange } from '@tableside/core/assistant';
import type { ResultOfKind } from '@tableside/core/backendApi';
import { Illustration, Portrait } from '@tableside/ui/art';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  Card,
  commonStyles,
  LoadingState,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  Row,
  Tag,
  Text,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useGameSystem } from '../../../hooks/index.ts';
import { StatblockSheet } from '../../combat/statblock/StatblockSheet.tsx';
import { CharacterActions, MonsterActions } from './ResultActions.tsx';
import { useCharacterArt, useMonsterArt } from './resultArt.ts';

/** A larger name would break inside a word beside the portrait or the button. */
const MAX_NAME_FONT_SCALE = 1.5;

const useStyles = createStyleHook(({ borderRadius }) => ({
  illustration: { width: '100%', aspectRatio: 3.2, borderRadius: borderRadius / 2 },
}));

interface SummaryProps {
  portraitArt: Art | null;
  name: string | undefined;
  /** The class, or the type and challenge. A value that a scan did not read is undefined. */
  details: readonly (string | undefined)[];
  hp: number | undefined;
  children?: ReactNode;
}

function Summary({ portraitArt, name, details, hp, children }: SummaryProps): ReactNode {
  const hpText = hp === undefined ? undefined : `${hp}\u00a0HP`;
  return (
    <Row gap={10}>
      {portraitArt && <Portrait art={portraitArt} size={44} />}
      <View style={commonStyles.fill}>
        <Text variant="heading" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
          {name ?? 'Name not read'}
        </Text>
        <Text variant="caption" color="textMuted">
          {[...details, hpText].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{children}</MaxFontScaleContext>
    </Row>
  );
}

function StatblockButton({
  monster,
}: Pick<ComponentProps<typeof StatblockSheet>, 'monster'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        label="View"
        aria-label={`View ${monster.name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StatblockSheet monster={monster} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface MonsterCardProps {
  exchange: AssistantExchange;
  result: ResultOfKind<'monster' | 'monsterDraft'>;
}

export function MonsterCard({ exchange, result }: MonsterCardProps): ReactNode {
  const styles = useStyles();
  const { formatChallenge } = useGameSystem();
  const { isShort } = useWindowLayout();
  const draft = result.kind === 'monster' ? result.statblock : result.draft;
  const art = useMonsterArt(exchange, draft);
  if (art === undefined) return <LoadingState />;

  const { name, type, challenge, hp, actions = [] } = draft;
  return (
    <Card>
      {!isShort && <Illustration art={art} style={styles.illustration} />}
      <Summary
        portraitArt={isShort ? art : null}
        name={name}
        details={[type, challenge && formatChallenge(challenge)]}
        hp={hp}
      >
        {result.kind === 'monster' && (
          <StatblockButton
            monster={{ name: result.statblock.name, statblock: result.statblock, art }}
          />
        )}
      </Summary>
      {actions.length > 0 && (
        <Row wraps gap={6}>
          {actions.map((action, index) => (
            <Tag key={index} label={action.name} color="accent" />
          ))}
        </Row>
      )}
      <MonsterActions exchange={exchange} />
    </Card>
  );
}

interface CharacterCardProps {
  exchange: AssistantExchange;
  result: ResultOfKind<'character'>;
}

export function CharacterCard({ exchange, result }: CharacterCardProps): ReactNode {
  const art = useCharacterArt(exchange, result);
  return (
    <Card>
      <Summary portraitArt={art} name={result.name} details={[result.class]} hp={result.maxHp} />
      <CharacterActions exchange={exchange} />
    </Card>
  );
}
