import type { ToolContext, ToolId } from '@tableside/core/canvas';
import { IconButton, Row } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolSettings } from '../canvasStore.ts';
import { FloatingBar } from './FloatingBar.tsx';
import { ColorButton, StyleOptions } from './StyleOptions.tsx';
import { TextEditorSheet } from './TextEditorSheet.tsx';
import { findToolGroup, TOOL_GROUPS, TOOLS, type ToolGroup } from './toolCatalog.ts';
import { ToolOptions } from './ToolOptions.tsx';
import { ToolPrompt } from './ToolPrompt.tsx';

const styles = StyleSheet.create({
  // The bars fill rows from the bottom up.
  container: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: SCREEN_PADDING,
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Aligned to the left, the toolbar does not move when options open beside it.
  shortContainer: { left: SCREEN_PADDING, bottom: 6, justifyContent: 'flex-start' },
  fullRow: { width: '100%', alignItems: 'center', pointerEvents: 'box-none' },
  // Eight 44 pt buttons fit a 360 pt screen.
  toolbar: { paddingHorizontal: 2 },
  spacedToolbar: { width: 368, justifyContent: 'space-evenly' },
});

interface CanvasToolbarProps {
  toolContext: ToolContext;
  /** Lets option bars share the toolbar's row, which leaves more height for the scene. */
  isShortPane: boolean;
  onAddImage: () => void;
}

export function CanvasToolbar({
  toolContext,
  isShortPane,
  onAddImage,
}: CanvasToolbarProps): ReactNode {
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

  /** Returns the tool of `group` that is selected, or that was used last. */
  function getGroupToolId(group: ToolGroup): ToolId {
    return group === activeGroup ? settings.tool : (recentToolIds[group.label] ?? group.toolIds[0]);
  }

  function selectGroup(group: ToolGroup): void {
    if (group === activeGroup) return togglePanel('tool');
    if (activeGroup) setRecentToolIds({ ...recentToolIds, [activeGroup.label]: settings.tool });
    updateSettings({ tool: getGroupToolId(group) });
    setOpenPanel('tool');
  }

  function renderGroupButton(group: ToolGroup): ReactNode {
    return (
      <IconButton
        label={group.label}
        icon={group.icon ?? TOOLS[getGroupToolId(group)].icon}
        aria-selected={group === activeGroup}
        variant={group === activeGroup ? 'primary' : 'quiet'}
        onPress={() => selectGroup(group)}
      />
    );
  }

  return (
    <>
      <Row gap={6} style={[styles.container, isShortPane && styles.shortContainer]}>
        <View style={!isShortPane && styles.fullRow}>
          <FloatingBar
            role="toolbar"
            style={[styles.toolbar, !isShortPane && styles.spacedToolbar]}
          >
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
        </View>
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
      <TextEditorSheet editor={toolContext.editor} toolStore={toolContext.toolStore} />
    </>
  );
}
