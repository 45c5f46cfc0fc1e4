import type { InterfaceFigure } from '@tableside/core/art';
import type { GameSystemId } from '@tableside/core/gameSystems';
import type { IconComponent } from '@tableside/ui/primitives';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScanText from 'lucide-react-native/icons/scan-text';
import Skull from 'lucide-react-native/icons/skull';
import Swords from 'lucide-react-native/icons/swords';

export const CHAT_MODES = ['rules', 'encounter', 'monster', 'scan'] as const;
export type ChatMode = (typeof CHAT_MODES)[number];

interface ChatModeDetails {
  label: string;
  icon: IconComponent;
  figure: InterfaceFigure;
  title: string;
  description: string;
  examples: Record<GameSystemId, readonly string[]>;
}

export const CHAT_MODE_DETAILS: Record<ChatMode, ChatModeDetails> = {
  rules: {
    label: 'Rules',
    icon: BookOpen,
    figure: 'crystal-ball',
    title: 'Ask a rules question',
    description: 'A short ruling, with links to its sources.',
    examples: {
      dnd5e: ['How does grappling work?', 'What breaks concentration?'],
      pirateborg: ['When do enemies check morale?', 'What happens at 0 HP?'],
    },
  },
  encounter: {
    label: 'Encounter',
    icon: Swords,
    figure: 'crossed-swords',
    title: 'Describe a fight',
    description: 'Bestiary monsters, balanced for your party.',
    examples: {
      dnd5e: ['Goblins on a forest road', 'Undead in a flooded crypt'],
      pirateborg: ['Skeletons on a beach', 'A navy boarding party'],
    },
  },
  monster: {
    label: 'Monster',
    icon: Skull,
    figure: 'spell-book',
    title: 'Describe a monster',
    description: 'A full statblock that you can edit and save.',
    examples: {
      dnd5e: ['A CR 3 swamp spirit', 'A CR 8 clockwork knight'],
      pirateborg: ['A drowned chaplain', 'A figurehead that walks'],
    },
  },
  scan: {
    label: 'Scan',
    icon: ScanText,
    figure: 'photo-camera',
    title: 'Photograph a page',
    description: 'A statblock or a character, ready to review.',
    examples: { dnd5e: [], pirateborg: [] },
  },
};
