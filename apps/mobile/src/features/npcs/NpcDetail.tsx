import { createNpcHandout, deleteNpc, restoreNpc, type Npc } from '@tableside/core/npcs';
import { Illustration } from '@tableside/ui/art';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  Column,
  commonStyles,
  Icon,
  IconButton,
  Row,
  Text,
} from '@tableside/ui/primitives';
import { useTheme } from '@tableside/ui/theme';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnlockGuard } from '../../hooks/index.ts';
import { DeleteButton } from '../campaigns/records/DeleteButton.tsx';
import { RecordDetail } from '../campaigns/records/RecordDetail.tsx';
import { ShareHandoutButton } from '../session/sharing/ShareHandoutButton.tsx';

const ILLUSTRATION_HEIGHT_RATIO = 0.28;

const styles = StyleSheet.create({
  content: { gap: 12 },
  sideBySide: { flexDirection: 'row' },
  sideIllustration: { width: 150 },
});

interface NpcDetailProps {
  npc: Npc;
  onShow: () => void;
  onEdit: () => void;
  onClose: () => void;
}

export function NpcDetail({ npc, onShow, onEdit, onClose }: NpcDetailProps): ReactNode {
  const { borderRadius } = useTheme();
  const illustrationHeight = useWindowDimensions().height * ILLUSTRATION_HEIGHT_RATIO;
  const { isShort } = useWindowLayout();
  const guardEditor = useUnlockGuard();

  return (
    <RecordDetail
      title={npc.name}
      subtitle={npc.role || undefined}
      footer={
        <>
          <DeleteButton
            label="Delete NPC"
            recordId={npc.id}
            recordName={npc.name}
            deleteCommand={deleteNpc}
            restoreCommand={restoreNpc}
            onDeleted={onClose}
          />
          <IconButton
            label="Edit NPC"
            icon={Pencil}
            variant="secondary"
            size={48}
            onPress={() => guardEditor(onEdit)}
          />
          <ShareHandoutButton createHandout={() => createNpcHandout(npc)} />
          <Button
            label="Show to players"
            variant="primary"
            style={commonStyles.fill}
            onPress={onShow}
          />
        </>
      }
      onClose={onClose}
    >
      <View style={[styles.content, isShort && styles.sideBySide]}>
        <Illustration
          art={npc.art}
          style={[{ height: illustrationHeight, borderRadius }, isShort && styles.sideIllustration]}
        />
        <Column style={isShort && commonStyles.fill}>
          <Row gap={6}>
            <Icon icon={EyeOff} size={14} color="textMuted" />
            <Text role="heading" variant="overline" color="textMuted">
              Private notes
            </Text>
          </Row>
          <Text selectable color={npc.notes ? 'text' : 'textMuted'}>
            {npc.notes || 'No notes yet. Players only ever see the portrait and the name.'}
          </Text>
        </Column>
      </View>
    </RecordDetail>
  );
}
