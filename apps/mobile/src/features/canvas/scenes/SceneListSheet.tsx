import { createScene, findSelectedScene, selectScene, type Scene } from '@tableside/core/canvas';
import { Sheet } from '@tableside/ui/layout';
import {
  Button,
  Column,
  commonStyles,
  IconButton,
  ListRow,
  Row,
  Tag,
  Text,
} from '@tableside/ui/primitives';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useActiveCampaign, useCommand } from '../../../hooks/index.ts';
import { SceneMenuSheet } from './SceneMenuSheet.tsx';
import { SceneThumbnail } from './SceneThumbnail.tsx';

interface SceneListSheetProps {
  scenes: readonly Scene[];
  onAddMap: () => void;
  onClose: () => void;
}

export function SceneListSheet({ scenes, onAddMap, onClose }: SceneListSheetProps): ReactNode {
  const campaignId = useActiveCampaign().id;
  const runCreateScene = useCommand(createScene);
  const runSelectScene = useCommand(selectScene);
  const [menuScene, setMenuScene] = useState<Scene | null>(null);
  const selectedScene = findSelectedScene(scenes);

  return (
    <>
      <Sheet
        title="Scenes"
        subtitle="Open any scene to prepare it. Players see only the live one."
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
        <Column gap={6}>
          {scenes.length === 0 && <Text color="textMuted">This campaign has no scenes yet.</Text>}
          {scenes.map((scene) => (
            <ListRow
              key={scene.id}
              title={scene.name}
              leading={<SceneThumbnail sceneId={scene.id} />}
              trailing={scene.live && <Tag label="Live" color="success" />}
              actions={
                <IconButton
                  label={`Options for ${scene.name}`}
                  icon={Ellipsis}
                  onPress={() => setMenuScene(scene)}
                />
              }
              isSelected={scene === selectedScene}
              onPress={() => runSelectScene(scene, onClose)}
            />
          ))}
        </Column>
      </Sheet>
      {menuScene && <SceneMenuSheet scene={menuScene} onClose={() => setMenuScene(null)} />}
    </>
  );
}
