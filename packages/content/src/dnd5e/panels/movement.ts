import { definePanels } from '../../toolkit/sources.ts';
import { formatEquipmentRows } from '../equipment/index.ts';

export const MOVEMENT_PANELS = definePanels('Movement', [
  {
    name: 'Movement costs',
    summary: 'Terrain, crawling, standing up',
    icon: 'footprints',
    keywords: 'speed',
    markup: `
      | Movement | Cost |
      | Difficult terrain | +1 foot per foot |
      | Crawling, climbing or swimming | +1 foot per foot |
      | Squeezing | +1 foot per foot |
      | Dropping prone | Free |
      | Standing up | Half your speed |
      | Mounting or dismounting | Half your speed |
      The costs add up: crawling through rubble is 3 feet per foot. Two kinds of difficult terrain count once.
      You can move before, between and after attacks. When you switch to another speed, subtract the distance already moved.`,
  },
  {
    name: 'Size and space',
    summary: 'Tiny to Gargantuan',
    icon: 'ruler',
    keywords: 'grid squares',
    markup: `
      | Size | Space | Squares |
      | Tiny | 2½ ft. | ¼ |
      | Small, Medium | 5 ft. | 1 |
      | Large | 10 ft. | 2 by 2 |
      | Huge | 15 ft. | 3 by 3 |
      | Gargantuan | 20 ft. or more | 4 by 4 |
      **Passing through.** Another creature’s space is difficult terrain, and you cannot stop in it. A hostile creature must differ from you by at least two sizes.
      **Squeezing.** You fit a space made for one size smaller, at double cost. Your attacks and Dexterity saves have disadvantage, and attacks on you have advantage.`,
  },
  {
    name: 'Jumping',
    summary: 'Strength sets the distance',
    icon: 'footprints',
    keywords: 'leap',
    markup: `
      | Jump | After a 10-foot run | Standing |
      | Long | Strength score, in feet | Half |
      | High | 3 + Strength modifier, in feet | Half |
      - Every foot jumped costs a foot of movement.
      - Clearing a low obstacle, up to a quarter of the jump’s length, may need DC 10 Athletics.
      - Landing in difficult terrain needs DC 10 Acrobatics, or you fall prone.
      - You can reach the jump’s height plus 1½ times your own.`,
  },
  {
    name: 'Climbing, swimming, flying',
    summary: 'Other ways to move',
    icon: 'mountain',
    markup: `
      **Climbing and swimming** cost 1 extra foot per foot, unless you have that speed. A slick or sheer surface, or rough water, may need an Athletics check.
      **Flying.** A flier falls if it is prone, at speed 0 or otherwise unable to move. It stays up if it can hover or if magic such as _fly_ holds it.`,
  },
  {
    name: 'Travel pace',
    summary: 'Fast, normal, slow',
    icon: 'footprints',
    keywords: 'overland journey miles',
    markup: `
      | Pace | Minute | Hour | Day |
      | Fast | 400 ft. | 4 miles | 30 miles |
      | Normal | 300 ft. | 3 miles | 24 miles |
      | Slow | 200 ft. | 2 miles | 18 miles |
      - **Fast:** −5 to passive Perception.
      - **Slow:** the party can use stealth.
      - **Difficult terrain** halves the distance.
      - **A gallop** covers twice the fast pace, for about an hour.`,
  },
  {
    name: 'Forced march',
    summary: 'Beyond eight hours',
    icon: 'footprints',
    markup: `
      After each hour of travel past the eighth, everyone makes a Constitution save or gains a level of exhaustion.
      | Hour | DC |
      | 9th | 11 |
      | 10th | 12 |
      | 11th | 13 |
      | 12th | 14 |
      | Each further hour | +1 |`,
  },
  {
    name: 'Mounts and vessels',
    summary: 'Speed, load and price',
    icon: 'ship',
    keywords: 'horse boat vehicles',
    markup: `
      | Transport | Price | Details |
      ${formatEquipmentRows(({ properties }) => properties.startsWith('speed'), ['price', 'properties'])}
      An animal can pull five times what it carries, counting the vehicle. Barding costs four times as much as the same armor, and weighs twice as much.
      A ship ignores travel pace, and with enough crew sails all 24 hours.`,
  },
]);
