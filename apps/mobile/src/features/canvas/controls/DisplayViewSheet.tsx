import {
  fitDisplayToRevealed,
  fitDisplayToScene,
  getContentBounds,
  setTrueScale,
  showViewOnDisplay,
  type Elements,
  type SceneEditor,
} from '@tableside/core/canvas';
import { uniteRectangles } from '@tableside/core/drawing';
import { SwitchRow } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { Column, IconBadge, ListRow, Section } from '@tableside/ui/primitives';
import Eye from 'lucide-react-native/icons/eye';
import Maximize from 'lucide-react-native/icons/maximize';
import Ruler from 'lucide-react-native/icons/ruler';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { useSceneEdit, useSceneLayer } from '../sceneHooks.ts';
import type { Camera } from '../surface/useCamera.ts';
import { TrueScaleSheet } from './TrueScaleSheet.tsx';

interface DisplayViewSheetProps {
  editor: SceneEditor;
  camera: Camera;
  onClose: () => void;
}

export function DisplayViewSheet({ editor, camera, onClose }: DisplayViewSheetProps): ReactNode {
  const editScene = useSceneEdit(editor);
  const guardUnlock = useUnlockGuard();
  const { viewport, displayWidthInches } = useSceneLayer(editor, 'settings');
  const hasFog = useSceneLayer(editor, 'fog').length > 0;
  const [isEnteringWidth, setIsEnteringWidth] = useState(false);

  function moveDisplay(update: (elements: Elements) => Elements): void {
    editScene(update);
    onClose();
  }

  function toggleTrueScale(isOn: boolean): void {
    if (isOn) guardUnlock(() => setIsEnteringWidth(true));
    else editScene((elements) => setTrueScale(elements, null));
  }

  function showEverythingToGm(): void {
    const contentBounds = getContentBounds(editor.getElements()) ?? viewport;
    camera.fitArea(uniteRectangles([viewport, contentBounds]) ?? viewport);
    onClose();
  }

  if (isEnteringWidth) {
    return <TrueScaleSheet editor={editor} onClose={() => setIsEnteringWidth(false)} />;
  }

  return (
    <Sheet title="Display view" subtitle="Players see inside the dashed outline." onClose={onClose}>
      <Column gap={6}>
        <ListRow
          title="Show this view"
          subtitle="Move the display to your view"
          leading={<IconBadge icon={ScreenShare} color="accent" />}
          onPress={() => moveDisplay((elements) => showViewOnDisplay(elements, camera.view))}
        />
        <ListRow
          title="Fit scene"
          subtitle="The whole map. Fog stays in place."
          leading={<IconBadge icon={Maximize} />}
          onPress={() => moveDisplay(fitDisplayToScene)}
        />
        {hasFog && (
          <ListRow
            title="Fit what is revealed"
            subtitle="Everything explored so far"
            leading={<IconBadge icon={Eye} />}
            onPress={() => moveDisplay(fitDisplayToRevealed)}
          />
        )}
        <SwitchRow
          title="True scale"
          subtitle={
            displayWidthInches === null
              ? 'One-inch squares for miniatures on a TV laid flat'
              : `One-inch squares on a screen ${displayWidthInches} inches wide`
          }
          leading={<IconBadge icon={Ruler} />}
          isOn={displayWidthInches !== null}
          onChange={toggleTrueScale}
        />
      </Column>
      <Section title="Only on this device">
        <ListRow
          title="Zoom out to everything"
          leading={<IconBadge icon={ZoomOut} />}
          onPress={showEverythingToGm}
        />
      </Section>
    </Sheet>
  );
}
