import {
  BookLock,
  Compass,
  Hourglass,
  LoaderCircle,
  Lock,
  LogIn,
  RotateCw,
  TriangleAlert,
  Users,
  type IconNode,
} from 'lucide';
import type { ErrorStatus } from '../tab/readTab.ts';
import { createElement, createEmblem, createPrimaryButton } from './elements.ts';

const MESSAGES: Record<ErrorStatus, { icon: IconNode; title: string; advice: string }> = {
  wrongPage: {
    icon: Compass,
    title: 'Nothing to import here',
    advice: 'Go to one of these pages, then open Tableside again.',
  },
  signedOut: {
    icon: LogIn,
    title: 'You’re signed out',
    advice: 'Sign in on this site, then try again.',
  },
  private: {
    icon: Lock,
    title: 'This character is private',
    advice: 'Ask the player to set it to Public, or to save the file and send it to you.',
  },
  noStatblock: {
    icon: BookLock,
    title: 'No statblock on this page',
    advice: 'Sign in with an account that can see this monster, then try again.',
  },
  gameNotLoaded: {
    icon: Hourglass,
    title: 'The game is still loading',
    advice: 'Wait until the tabletop appears, then try again.',
  },
  emptyGame: {
    icon: Users,
    title: 'No characters in this game',
    advice: 'Add a character or NPC to the journal, then try again.',
  },
  failed: {
    icon: TriangleAlert,
    title: 'Couldn’t read this page',
    advice: 'Check your connection and reload the page, then try again.',
  },
};

const SUPPORTED_PAGES = [
  { service: 'D&D Beyond', page: 'A character sheet or a monster' },
  { service: 'Roll20', page: 'A game that you have launched' },
];

function createSupportedPageList(): HTMLElement {
  const items = SUPPORTED_PAGES.map(({ service, page }) =>
    createElement(
      'li',
      { className: 'card' },
      createElement('strong', {}, service),
      createElement('small', {}, page),
    ),
  );
  return createElement('ul', { className: 'list' }, ...items);
}

export function createLoadingView(): HTMLElement {
  return createElement(
    'section',
    { className: 'status loading', role: 'status' },
    createEmblem(LoaderCircle),
    createElement('p', {}, 'Reading this page…'),
  );
}

/** `cause` replaces the general advice for `status`. */
export function createErrorView(
  status: ErrorStatus,
  onRetry: () => void,
  cause?: string,
): HTMLElement {
  const { icon, title, advice } = MESSAGES[status];
  return createElement(
    'section',
    { className: 'status', role: 'alert' },
    createEmblem(icon),
    createElement('h2', {}, title),
    createElement('p', {}, cause ?? advice),
    status === 'wrongPage'
      ? createSupportedPageList()
      : createPrimaryButton(RotateCw, 'Try again', onRetry),
  );
}
