import type { Art } from '@tableside/core/art';
import type { SummaryStatistic } from '@tableside/core/imports';
import { Portrait } from '@tableside/ui/art';
import { Sheet } from '@tableside/ui/layout';
import { Column, commonStyles, IconBadge, ListRow, Row, Text } from '@tableside/ui/primitives';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import type { ReviewProps } from './reviewProps.ts';

export type DuplicateChoice = 'update' | 'keepBoth';

function StatisticChange({
  label,
  value,
  storedValue = value,
}: SummaryStatistic & { storedValue?: string }): ReactNode {
  const isChanged = storedValue !== value;
  return (
    <Column accessible gap={2} style={[commonStyles.grow, commonStyles.center]}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="numeral" color={isChanged ? 'accent' : 'text'}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {isChanged ? `was ${storedValue}` : 'same'}
      </Text>
    </Column>
  );
}

interface DuplicateSheetProps extends ReviewProps {
  name: string;
  subtitle: string;
  art: Art;
  storedStatistics: readonly SummaryStatistic[];
  importedStatistics: readonly SummaryStatistic[];
  /** What an update keeps, or null if the stored record is read-only. */
  updateHint: string | null;
  onChoose: (choice: DuplicateChoice) => void;
}

export function DuplicateSheet({
  name,
  subtitle,
  art,
  storedStatistics,
  importedStatistics,
  updateHint,
  onChoose,
  onFinish,
  onCancel,
}: DuplicateSheetProps): ReactNode {
  return (
    <Sheet
      title={name}
      subtitle={subtitle}
      leading={<Portrait art={art} size={44} />}
      onClose={onCancel}
    >
      <Row wraps>
        {importedStatistics.map(({ label, value }) => (
          <StatisticChange
            key={label}
            label={label}
            value={value}
            storedValue={storedStatistics.find((stored) => stored.label === label)?.value}
          />
        ))}
      </Row>
      <Column gap={6}>
        {updateHint !== null && (
          <ListRow
            title="Update"
            subtitle={updateHint}
            leading={<IconBadge icon={RefreshCw} color="accent" />}
            onPress={() => onChoose('update')}
          />
        )}
        <ListRow
          title="Keep both"
          subtitle="Adds a second one"
          leading={<IconBadge icon={CopyPlus} />}
          onPress={() => onChoose('keepBoth')}
        />
        <ListRow
          title="Skip"
          subtitle="Changes nothing"
          leading={<IconBadge icon={SkipForward} />}
          onPress={() => onFinish('skipped', name)}
        />
      </Column>
    </Sheet>
  );
}
