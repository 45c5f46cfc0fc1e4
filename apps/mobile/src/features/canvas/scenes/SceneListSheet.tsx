import { createScene, findSelectedScene, selectScene, type Scene } from '@tableside/core/canvas';
import { Sheet, useWindowLayout } from '@tableside/ui/layout';
import { Button, commonStyles, Row, Text } from '@tableside/ui/primitives';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveCampaign, useCommand } from '../../../hooks/index.ts';
import { SceneCard } from './SceneCard.tsx';
import { SceneMenuSheet } from './SceneMenuSheet.tsx';

const CELL_PADDING = 4;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  wideSheetCell: { width: '33.3%' },
});

interface SceneListSheetProps {
  scenes: readonly Scene[];
  onAddMap: () => void;
  onClose: () => void;
}

export function SceneListSheet({ scenes, onAddMap, onClose }: SceneListSheetProps): ReactNode {
  const campaignId = useActiveCampaign().id;
  const runCreateScene = useCommand(createScene);
  const runSelectScene = useCommand(selectScene);
  const { hasRail } = useWindowLayout();
  const [menuScene, setMenuScene] = useState<Scene | null>(null);
  const selectedScene = findSelectedScene(scenes);

  return (
    <>
      <Sheet
        title="Scenes"
        subtitle="Players see only the live one."
        onClose={onClose}
        footer={
          <Row wraps style={commonStyles.fill}>
            <Button
              label="Add a map"
              icon={ImageIcon}
              style={commonStyles.grow}
              onPress={onAddMap}
            />
            <Button
              label="New scene"
              variant="primary"
              icon={Plus}
              style={commonStyles.grow}
              onPress={() => runCreateScene({ campaignId }, onClose)}
            />
          </Row>
        }
      >
        {scenes.length === 0 && <Text color="textMuted">This campaign has no scenes yet.</Text>}
        <View style={styles.grid}>
          {scenes.map((scene) => (
            <View key={scene.id} style={[styles.cell, hasRail && styles.wideSheetCell]}>
              <SceneCard
                scene={scene}
                isSelected={scene === selectedScene}
                onPress={() => runSelectScene(scene, onClose)}
                onOpenMenu={() => setMenuScene(scene)}
              />
            </View>
          ))}
        </View>
      </Sheet>
      {menuScene && <SceneMenuSheet scene={menuScene} onClose={() => setMenuScene(null)} />}
    </>
  );
}
