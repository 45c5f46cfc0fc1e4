// The status page's markup is in public/index.html, so that it shows before any script has loaded.
import titleFontUrl from '@expo-google-fonts/cinzel/700Bold/Cinzel_700Bold.ttf';
import regularFontUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import boldFontUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';

const STATUS_TEXTS = {
  alreadyOpen: {
    title: 'Already open',
    message:
      'Tableside is open in another window or tab. Switch to that one, or close it to continue here.',
    action: 'Try again',
  },
  invalidSecret: {
    title: 'Use the latest link',
    message:
      'To keep your campaigns private, Tableside makes a new link each time it starts. Open the one shown where you started it.',
    action: null,
  },
  stopped: {
    title: 'Tableside has stopped',
    message:
      'Your campaigns are saved on this computer. Start Tableside again to pick up where you left off.',
    action: null,
  },
  failed: {
    title: 'Tableside could not load',
    message:
      'Your campaigns are safe. Reload this page, and if that does not help, update your browser.',
    action: 'Reload',
  },
};

export type WindowStatus = keyof typeof STATUS_TEXTS;

function getElement(elementId: string): HTMLElement {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`index.html has no element with elementId "${elementId}"`);
  return element;
}

function getDialog(): HTMLDialogElement {
  return getElement('status') as HTMLDialogElement;
}

/** Loads the fonts now, because they cannot be fetched after the process has stopped. */
export function preloadStatusFonts(): void {
  const fonts = [
    new FontFace('Status Title', `url("${titleFontUrl}")`, { weight: '700' }),
    new FontFace('Status Text', `url("${regularFontUrl}")`),
    new FontFace('Status Text', `url("${boldFontUrl}")`, { weight: '700' }),
  ];
  for (const font of fonts) document.fonts.add(font);
  void Promise.allSettled(fonts.map((font) => font.load()));
}

export function hideLoadingPage(): void {
  const dialog = getDialog();
  if (dialog.dataset.status === 'loading') dialog.close();
}

/** Does nothing if a status is showing, since the first failure is the cause of later ones. */
export function showStatusPage(status: WindowStatus): void {
  const dialog = getDialog();
  if (dialog.dataset.status !== 'loading') return;

  const { title, message, action } = STATUS_TEXTS[status];
  getElement('status-title').textContent = title;
  getElement('status-message').textContent = message;
  const button = getElement('status-action');
  button.textContent = action;
  button.hidden = action === null;
  button.addEventListener('click', () => location.reload());

  dialog.dataset.status = status;
  // The loading page is a non-modal dialog. Only a modal one covers the app's own sheets.
  dialog.close();
  dialog.showModal();
  // Escape closes a modal dialog.
  dialog.addEventListener('close', () => dialog.showModal());
}
