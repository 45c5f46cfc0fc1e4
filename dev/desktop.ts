import { startDesktopApp } from '@tableside/desktop/window';

void startDesktopApp(async () => (await import('./DevApp.tsx')).DevApp);
