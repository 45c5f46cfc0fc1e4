import { addFog, type SceneEditor, type ToolSettings } from '@tableside/core/canvas';
import { Confirmation } from '@tableside/ui/layout';
import { Button } from '@tableside/ui/primitives';
import Cloud from 'lucide-react-native/icons/cloud';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pointer from 'lucide-react-native/icons/pointer';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../hooks/index.ts';
import { useCanvasState, useCanvasStore, useToolSettings } from '../canvasStore.ts';
import { useSceneEdit, useSceneLayer } from '../sceneHooks.ts';
import { BarDivider, BarOption, FloatingBar } from './FloatingBar.tsx';
import { TOOL_GROUPS, TOOLS, type ToolGroup } from './toolCatalog.ts';

function WholeSceneFogBar({ editor }: { editor: SceneEditor }): ReactNode {
  const { random } = useServices();
  const editScene = useSceneEdit(editor);
  const [, updateSettings] = useToolSettings();
  const hasFog = useSceneLayer(editor, 'fog').some(({ mode }) => mode === 'cover');
  const [isConfirming, setIsConfirming] = useState(false);

  function setWholeSceneFog(mode: ToolSettings['fogMode']): void {
    setIsConfirming(false);
    editScene((elements) => addFog(elements, { mode, region: { kind: 'all' } }, random));
    updateSettings({ fogMode: mode === 'cover' ? 'reveal' : 'cover' });
  }

  return (
    <FloatingBar gap={5}>
      <Button
        isCompact
        label="Cover all"
        icon={Cloud}
        variant={hasFog ? 'secondary' : 'primary'}
        onPress={() => setWholeSceneFog('cover')}
      />
      {hasFog && (
        <Button isCompact label="Clear fog" icon={Sun} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <Confirmation
          title="Clear all fog?"
          message="While this scene is live, players will see everything inside the dashed outline."
          confirmLabel="Clear all fog"
          onConfirm={() => setWholeSceneFog('reveal')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </FloatingBar>
  );
}

function FogModeOptions(): ReactNode {
  const [{ fogMode }, updateSettings] = useToolSettings();
  return (
    <>
      <BarDivider />
      <BarOption
        role="radio"
        label="Reveal"
        icon={Eye}
        isChecked={fogMode === 'reveal'}
        onPress={() => updateSettings({ fogMode: 'reveal' })}
      />
      <BarOption
        role="radio"
        label="Cover"
        icon={EyeOff}
        isChecked={fogMode === 'cover'}
        onPress={() => updateSettings({ fogMode: 'cover' })}
      />
    </>
  );
}

function FillOption(): ReactNode {
  const [{ isFilled }, updateSettings] = useToolSettings();
  return (
    <>
      <BarDivider />
      <BarOption
        role="switch"
        label="Fill"
        icon={PaintBucket}
        isChecked={isFilled}
        onPress={() => updateSettings({ isFilled: !isFilled })}
      />
    </>
  );
}

function FingerDrawingOption(): ReactNode {
  const canvasStore = useCanvasStore();
  const { hasUsedStylus, canFingersDraw } = useCanvasState((state) => state);
  if (!hasUsedStylus) return null;
  return (
    <>
      <BarDivider />
      <BarOption
        role="switch"
        label="Fingers draw"
        icon={Pointer}
        isChecked={canFingersDraw}
        onPress={() => canvasStore.setState({ canFingersDraw: !canFingersDraw })}
      />
    </>
  );
}

/** The tools and settings behind the selected toolbar button. */
export function ToolOptions({
  group,
  editor,
}: {
  group: ToolGroup;
  editor: SceneEditor;
}): ReactNode {
  const [settings, updateSettings] = useToolSettings();
  if (group.toolIds.length === 1) return null;

  return (
    <>
      <FloatingBar>
        {group.toolIds.map((tool) => (
          <BarOption
            key={tool}
            role="radio"
            label={TOOLS[tool].label}
            icon={TOOLS[tool].icon}
            isChecked={tool === settings.tool}
            onPress={() => updateSettings({ tool })}
          />
        ))}
        {group === TOOL_GROUPS.pen && <FingerDrawingOption />}
        {group === TOOL_GROUPS.shapes && <FillOption />}
        {group === TOOL_GROUPS.fog && <FogModeOptions />}
      </FloatingBar>
      {group === TOOL_GROUPS.fog && <WholeSceneFogBar editor={editor} />}
    </>
  );
}
