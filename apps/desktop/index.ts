import { startDesktopApp } from './src/window/startDesktopApp.tsx';

void startDesktopApp(async () => (await import('./src/DesktopApp.tsx')).loadDesktopApp());
