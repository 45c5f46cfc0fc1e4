import { ImportFileError } from '@tableside/core/imports';
import { THEMES } from '@tableside/ui/themes';
import { readActiveTab } from '../../tab/readTab.ts';
import { createGameView } from '../../views/gameView.ts';
import { createRecordView } from '../../views/recordView.ts';
import { createLoadingView, createErrorView } from '../../views/statusViews.ts';

function applyTheme(): void {
  const { colors, borderRadius } = THEMES.dnd5e;
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  style.setProperty('--borderRadius', `${borderRadius}px`);
}

function showView(view: HTMLElement): void {
  document.querySelector('main')?.replaceChildren(view);
}

async function createTabView(): Promise<HTMLElement> {
  try {
    const content = await readActiveTab();
    if (content.status === 'record') return createRecordView(content.file);
    if (content.status === 'game') return createGameView(content.entries);
    return createErrorView(content.status, showActiveTab);
  } catch (error) {
    console.error(error);
    return createErrorView(
      'failed',
      showActiveTab,
      error instanceof ImportFileError ? error.reason : undefined,
    );
  }
}

function showActiveTab(): void {
  showView(createLoadingView());
  void createTabView().then(showView);
}

applyTheme();
showActiveTab();
