import {
  describeRecord,
  getRecordName,
  type ImportRecord,
  type Refusal,
} from '@tableside/core/imports';
import {
  Column,
  commonStyles,
  Icon,
  IconBadge,
  ListRow,
  Row,
  Tag,
  Text,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import Skull from 'lucide-react-native/icons/skull';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { ReviewOutcome } from './review/reviewProps.ts';

const KIND_ICONS = { character: UserRound, monster: Skull };
const OUTCOME_TAGS = {
  added: <Tag label="Added" color="success" />,
  updated: <Tag label="Updated" color="success" />,
  skipped: <Tag label="Skipped" color="text" />,
};

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  refusal: { padding: 11, borderWidth: 1, borderColor: colors.border, borderRadius },
}));

interface RecordRowProps {
  record: ImportRecord;
  outcome?: ReviewOutcome;
  /** It is not offered once the record is saved. */
  onReview?: () => void;
}

export function RecordRow({ record, outcome, onReview }: RecordRowProps): ReactNode {
  const isSaved = outcome === 'added' || outcome === 'updated';
  const chevron = onReview && <Icon icon={ChevronRight} color="textMuted" />;
  return (
    <ListRow
      title={getRecordName(record)}
      // The review may have changed the file's statistics.
      subtitle={outcome ? undefined : describeRecord(record)}
      leading={
        isSaved ? (
          <IconBadge icon={Check} color="success" />
        ) : (
          <IconBadge icon={KIND_ICONS[record.kind]} color="accent" />
        )
      }
      trailing={outcome ? OUTCOME_TAGS[outcome] : chevron}
      onPress={isSaved ? undefined : onReview}
    />
  );
}

export function RefusalRow({ fileName, title, reason }: Refusal & { fileName: string }): ReactNode {
  return (
    <Row accessible gap={10} style={useStyles().refusal}>
      <IconBadge icon={FileX} color="warning" />
      <Column gap={2} style={commonStyles.fill}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{reason}</Text>
        <Text variant="caption" color="textMuted">
          {fileName}
        </Text>
      </Column>
    </Row>
  );
}
