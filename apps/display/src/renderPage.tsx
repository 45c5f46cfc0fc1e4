import { parseInvitation } from '@tableside/core/pairing';
import type { SessionClient } from '@tableside/core/sessionClient';
import { DocumentRendererContext } from '@tableside/ui/handout';
import { createRoot } from 'react-dom/client';
import { DisplayPage } from './DisplayPage.tsx';
import {
  LazyDocumentRenderer,
  scheduleDocumentRendererLoad,
} from './handout/LazyDocumentRenderer.tsx';
import { keepScreenAwake } from './screenControl.ts';

export function renderPage(client: SessionClient): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('index.html has no element with id "root"');

  createRoot(rootElement).render(
    <DocumentRendererContext value={LazyDocumentRenderer}>
      <DisplayPage client={client} invitation={parseInvitation(location.href)} />
    </DocumentRendererContext>,
  );
  keepScreenAwake();
  scheduleDocumentRendererLoad();
}
