import {
  getPartText,
  groupParts,
  type GeneratorResult,
  type RolledPart,
} from '@tableside/core/toolkit';
import { Card, commonStyles, Entrance, Icon, Row, Text, Touchable } from '@tableside/ui/primitives';
import { Parchment, TaperedRule } from '@tableside/ui/richText';
import { applyOpacity, createStyleHook } from '@tableside/ui/theme';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { gap: 0, paddingHorizontal: 16, paddingVertical: 10, borderRadius },
  part: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 5 },
  stats: { paddingTop: 10, paddingBottom: 4 },
  stat: {
    flexGrow: 1,
    minWidth: '32%',
    minHeight: 52,
    padding: 4,
    borderRadius: borderRadius / 2,
    backgroundColor: applyOpacity(colors.documentAccent, 0.08),
  },
  secretHeading: { paddingVertical: 4 },
}));

interface ResultPartsProps {
  result: GeneratorResult;
  onReroll: (label: string) => void;
}

type PartProps = ResultPartsProps & { part: RolledPart };

function PartRow({
  result,
  part,
  isTitle,
  onReroll,
}: PartProps & { isTitle?: boolean }): ReactNode {
  const styles = useStyles();
  const { label, isSecret } = part;
  const text = getPartText(result, label);
  const accentColor = isSecret ? 'accent' : 'documentAccent';
  const textColor = isSecret ? 'text' : 'documentText';

  return (
    <Touchable
      aria-label={`Reroll ${label}: ${text}`}
      style={styles.part}
      onPress={() => onReroll(label)}
    >
      <View style={commonStyles.fill}>
        {!isTitle && (
          <Text variant="overline" color={accentColor}>
            {label}
          </Text>
        )}
        <Entrance key={text} effect="fade">
          <Text
            variant={isTitle ? 'heading' : 'document'}
            color={isTitle ? accentColor : textColor}
          >
            {text}
          </Text>
        </Entrance>
      </View>
      <Icon icon={RefreshCw} size={16} color={accentColor} />
    </Touchable>
  );
}

function StatTile({ result, part: { label }, onReroll }: PartProps): ReactNode {
  const styles = useStyles();
  const text = getPartText(result, label);
  return (
    <Touchable
      aria-label={`Reroll ${label}: ${text}`}
      style={[commonStyles.center, styles.stat]}
      onPress={() => onReroll(label)}
    >
      <Text variant="overline" color="documentAccent">
        {label}
      </Text>
      <Text variant="numeral" color="documentText">
        {text}
      </Text>
    </Touchable>
  );
}

/** The parchment holds what a handout shows. The dark card holds what it omits. */
export function ResultParts(props: ResultPartsProps): ReactNode {
  const styles = useStyles();
  const { namePart, numericParts, textParts, secretParts } = groupParts(props.result);
  const renderRow = (part: RolledPart): ReactNode => (
    <PartRow key={part.label} part={part} {...props} />
  );

  return (
    <>
      <Parchment style={styles.card}>
        {namePart && (
          <>
            <PartRow isTitle part={namePart} {...props} />
            <TaperedRule height={3} />
          </>
        )}
        {numericParts.length > 0 && (
          <Row wraps gap={6} style={styles.stats}>
            {numericParts.map((part) => (
              <StatTile key={part.label} part={part} {...props} />
            ))}
          </Row>
        )}
        {textParts.map(renderRow)}
      </Parchment>
      {secretParts.length > 0 && (
        <Card style={styles.card}>
          <Row style={styles.secretHeading}>
            <Icon icon={EyeOff} size={16} color="textMuted" />
            <Text variant="caption" color="textMuted" style={commonStyles.fill}>
              Never sent to players
            </Text>
          </Row>
          {secretParts.map(renderRow)}
        </Card>
      )}
    </>
  );
}
