import type { ToolContext, ToolId } from '@tableside/core/canvas';
import { Column, IconButton, Row } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToolSettings } from '../canvasStore.ts';
import { FloatingBar } from './FloatingBar.tsx';
import { ColorButton, StyleOptions } from './StyleOptions.tsx';
import { TextEditorSheet } from './TextEditorSheet.tsx';
import { findToolGroup, TOOL_GROUPS, type ToolGroup } from './toolCatalog.ts';
import { ToolOptions } from './ToolOptions.tsx';
import { ToolPrompt } from './ToolPrompt.tsx';

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Option bars share a row where they fit, which leaves more of a landscape phone for the scene.
  options: { alignSelf: 'stretch', justifyContent: 'center', pointerEvents: 'box-none' },
  // Eight 44 pt buttons fit a 360 pt screen. A wider one spaces them out.
  toolbar: { width: 368, paddingHorizontal: 2, justifyContent: 'space-evenly' },
});

interface CanvasToolbarProps {
  toolContext: ToolContext;
  onAddImage: () => void;
}

export function CanvasToolbar({ toolContext, onAddImage }: CanvasToolbarProps): ReactNode {
  const [settings, updateSettings] = useToolSettings();
  const [openPanel, setOpenPanel] = useState<'tool' | 'style' | null>(null);
  const [recentToolIds, setRecentToolIds] = useState<Record<string, ToolId>>({});
  const [renderedToolId, setRenderedToolId] = useState(settings.tool);
  const activeGroup = findToolGroup(settings.tool);

  // Other controls select tools too. A fog tool must show its mode, and any tool its prompt.
  if (renderedToolId !== settings.tool) {
    setRenderedToolId(settings.tool);
    if (activeGroup === TOOL_GROUPS.fog) setOpenPanel('tool');
    else if (openPanel === 'style') setOpenPanel(null);
  }

  function togglePanel(panel: 'tool' | 'style'): void {
    setOpenPanel(openPanel === panel ? null : panel);
  }

  /** Returns to the tool that was last used in `group`. */
  function selectGroup(group: ToolGroup): void {
    if (group === activeGroup) return togglePanel('tool');
    if (activeGroup) setRecentToolIds({ ...recentToolIds, [activeGroup.label]: settings.tool });
    updateSettings({ tool: recentToolIds[group.label] ?? group.toolIds[0] });
    setOpenPanel('tool');
  }

  function renderGroupButton(group: ToolGroup): ReactNode {
    return (
      <IconButton
        label={group.label}
        icon={group.icon}
        aria-selected={group === activeGroup}
        variant={group === activeGroup ? 'primary' : 'quiet'}
        onPress={() => selectGroup(group)}
      />
    );
  }

  return (
    <Column gap={6} style={styles.container}>
      <Row wraps gap={6} style={styles.options}>
        {openPanel === 'style' ? (
          <StyleOptions />
        ) : (
          <ToolPrompt toolContext={toolContext}>
            {openPanel === 'tool' && activeGroup && (
              <ToolOptions group={activeGroup} editor={toolContext.editor} />
            )}
          </ToolPrompt>
        )}
      </Row>
      <FloatingBar role="toolbar" style={styles.toolbar}>
        {renderGroupButton(TOOL_GROUPS.select)}
        {renderGroupButton(TOOL_GROUPS.pen)}
        {renderGroupButton(TOOL_GROUPS.shapes)}
        {renderGroupButton(TOOL_GROUPS.text)}
        <IconButton label="Image" icon={ImageIcon} onPress={onAddImage} />
        {renderGroupButton(TOOL_GROUPS.fog)}
        {renderGroupButton(TOOL_GROUPS.eraser)}
        <ColorButton
          aria-label="Colour"
          aria-expanded={openPanel === 'style'}
          color={settings.color}
          onPress={() => togglePanel('style')}
        />
      </FloatingBar>
      <TextEditorSheet editor={toolContext.editor} toolStore={toolContext.toolStore} />
    </Column>
  );
}
