import type { EntryIcon } from '@tableside/core/toolkit';
import { commonStyles, Icon, type IconComponent } from '@tableside/ui/primitives';
import { applyOpacity, useTheme, type ThemeColor } from '@tableside/ui/theme';
import Activity from 'lucide-react-native/icons/activity';
import Anchor from 'lucide-react-native/icons/anchor';
import Backpack from 'lucide-react-native/icons/backpack';
import Beer from 'lucide-react-native/icons/beer';
import Bomb from 'lucide-react-native/icons/bomb';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Castle from 'lucide-react-native/icons/castle';
import Clock from 'lucide-react-native/icons/clock';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Clover from 'lucide-react-native/icons/clover';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Dices from 'lucide-react-native/icons/dices';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Drama from 'lucide-react-native/icons/drama';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Ghost from 'lucide-react-native/icons/ghost';
import Hammer from 'lucide-react-native/icons/hammer';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import Skull from 'lucide-react-native/icons/skull';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import Tent from 'lucide-react-native/icons/tent';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const BADGE_SIZE = 44;

const GLYPHS: Record<EntryIcon, [IconComponent, ThemeColor]> = {
  activity: [Activity, 'condition'],
  anchor: [Anchor, 'info'],
  backpack: [Backpack, 'warning'],
  beer: [Beer, 'warning'],
  bomb: [Bomb, 'danger'],
  book: [BookOpen, 'info'],
  brain: [Brain, 'condition'],
  castle: [Castle, 'info'],
  clock: [Clock, 'accent'],
  clover: [Clover, 'success'],
  coins: [Coins, 'accent'],
  compass: [Compass, 'info'],
  dice: [Dices, 'accent'],
  door: [DoorOpen, 'warning'],
  eye: [Eye, 'info'],
  flag: [Flag, 'danger'],
  flame: [Flame, 'danger'],
  flask: [FlaskConical, 'success'],
  footprints: [Footprints, 'success'],
  gem: [Gem, 'condition'],
  ghost: [Ghost, 'condition'],
  hammer: [Hammer, 'warning'],
  hand: [Hand, 'warning'],
  hazard: [TriangleAlert, 'warning'],
  heart: [HeartPulse, 'danger'],
  island: [TreePalm, 'success'],
  list: [ListOrdered, 'accent'],
  map: [MapIcon, 'warning'],
  masks: [Drama, 'accent'],
  moon: [Moon, 'condition'],
  mountain: [Mountain, 'info'],
  paw: [PawPrint, 'warning'],
  ruler: [Ruler, 'info'],
  scale: [Scale, 'accent'],
  scroll: [ScrollText, 'accent'],
  shield: [ShieldHalf, 'info'],
  ship: [Sailboat, 'info'],
  skull: [Skull, 'text'],
  sparkles: [Sparkles, 'warning'],
  speech: [MessageCircle, 'success'],
  store: [Store, 'success'],
  swords: [Swords, 'danger'],
  target: [Target, 'danger'],
  tent: [Tent, 'success'],
  trees: [Trees, 'success'],
  users: [Users, 'info'],
  wand: [WandSparkles, 'condition'],
  waves: [WavesHorizontal, 'info'],
  weather: [CloudSunRain, 'info'],
  zap: [Zap, 'accent'],
};

export function EntryBadge({ icon }: { icon: EntryIcon }): ReactNode {
  const { colors, borderRadius } = useTheme();
  const [glyph, color] = GLYPHS[icon];
  const boxStyle = {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: borderRadius * 0.8,
    backgroundColor: applyOpacity(colors[color], 0.13),
  };

  return (
    <View style={[commonStyles.center, boxStyle]}>
      <Icon icon={glyph} color={color} />
    </View>
  );
}
