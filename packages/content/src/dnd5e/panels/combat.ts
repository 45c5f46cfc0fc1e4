import { definePanels } from '../../toolkit/sources.ts';

export const COMBAT_PANELS = definePanels('Combat', [
  {
    name: 'Order of combat',
    summary: 'Initiative and rounds',
    icon: 'clock',
    keywords: 'initiative ties',
    markup: `
      - **Surprise.** Decide who is caught off guard.
      - **Positions.** Say where everyone is.
      - **Initiative.** Everyone rolls d20 + Dexterity modifier. Identical monsters share one roll.
      - **Turns.** Go from highest to lowest, in the same order every round.
      A round is about 6 seconds, so a minute is 10 rounds.
      Players settle ties among themselves. The GM settles all other ties, or calls for a d20 roll-off.`,
  },
  {
    name: 'Surprise',
    summary: 'Lose your first turn',
    icon: 'zap',
    keywords: 'ambush',
    markup: `
      - Compare the Stealth check of each hiding creature with the passive Perception of each opponent.
      - A creature that notices no threat is surprised, even if its allies are not.
      - It cannot move or act on its first turn, and has no reaction until that turn ends.
      - If neither side is sneaking, nobody is surprised.`,
  },
  {
    name: 'Your turn',
    summary: 'Move, act, bonus, react',
    icon: 'clock',
    markup: `
      | You get | Limit |
      | Movement | Up to your speed, split as you like |
      | Action | One |
      | Bonus action | One, if a feature or spell grants it |
      | Object interaction | One free, such as drawing a sword or opening a door; a second takes your action |
      | Speech | A few words or gestures |
      | Reaction | One, on anyone’s turn; it returns when your turn starts |
      If you cannot take actions, you cannot take bonus actions.`,
  },
  {
    name: 'Actions in combat',
    summary: 'Dash, Dodge, Help and more',
    icon: 'swords',
    markup: `
      | Action | Effect |
      | Attack | One attack, or more with Extra Attack |
      | Cast a spell | One with a casting time of 1 action |
      | Dash | Extra movement equal to your speed |
      | Disengage | You provoke no opportunity attacks this turn |
      | Dodge | Until your next turn, attackers you see have disadvantage and your Dexterity saves have advantage; lost if incapacitated or at speed 0 |
      | Help | Before your next turn, an ally has advantage on one check, or on one attack against a creature within 5 feet of you |
      | Hide | Make a Stealth check |
      | Ready | Act later, on a trigger, as a reaction |
      | Search | Make a Perception or Investigation check |
      | Use an object | One that needs an action, or a second one this turn |`,
  },
  {
    name: 'Readying an action',
    summary: 'Trigger and reaction',
    icon: 'clock',
    keywords: 'hold delay',
    markup: `
      - Name a trigger that you can perceive, and either one action or a move up to your speed.
      - Just after the trigger, use your reaction or let it pass. The chance ends when your next turn starts.
      - **A readied spell** must take 1 action. You cast it now, spending the slot, and concentrate until you release it. That ends any other concentration.`,
  },
  {
    name: 'Attack rolls',
    summary: 'Hit on AC or higher',
    icon: 'target',
    keywords: 'melee unarmed strike',
    markup: `
      Roll d20 + ability modifier, plus proficiency with a spell or a weapon you are proficient with. Meeting the target’s AC hits.
      | Attack | Ability |
      | Melee weapon, even if thrown | Strength |
      | Ranged weapon | Dexterity |
      | Finesse weapon | Either |
      | Spell | Spellcasting ability |
      A weapon adds the same ability modifier to its damage. An unarmed strike deals 1 + Strength modifier.
      A natural 20 always hits and is critical. A natural 1 always misses.`,
  },
  {
    name: 'Cover',
    summary: '+2, +5, total',
    icon: 'shield',
    markup: `
      | Cover | AC and Dex saves |
      | Half | +2 |
      | Three-quarters | +5 |
      | Total | Cannot be targeted |
      - **Half:** a low wall, furniture, another creature.
      - **Three-quarters:** an arrow slit, a portcullis, a thick trunk.
      - **Total:** fully behind an obstacle.
      Cover counts only against effects from its far side. Use the best degree; they do not add up. Some areas of effect still reach behind total cover.`,
  },
  {
    name: 'Ranged attacks',
    summary: 'Long range, close foes',
    icon: 'target',
    keywords: 'bow shooting',
    markup: `
      | Situation | Effect |
      | Within normal range | Roll normally |
      | Up to long range | Disadvantage |
      | Beyond long range | Impossible |
      | A foe within 5 feet sees you and is not incapacitated | Disadvantage |
      | Target is prone and over 5 feet away | Disadvantage |
      | A creature is in the way | Half cover: +2 AC |
      After a fight, a minute’s search recovers half of the ammunition spent.`,
  },
  {
    name: 'Unseen attackers',
    summary: 'Fighting what you cannot see',
    icon: 'moon',
    keywords: 'invisible hidden darkness',
    markup: `
      - Attacking a target that you cannot see has **disadvantage**. If you guess the wrong space, you miss, and the GM need not say why.
      - Attacking a target that cannot see you has **advantage**.
      - When neither sees the other, the two cancel.
      - Attacking from hiding reveals where you are, hit or miss.`,
  },
  {
    name: 'Opportunity attacks',
    summary: 'When a foe leaves your reach',
    icon: 'zap',
    keywords: 'aoo reaction',
    markup: `
      When a hostile creature that you can see leaves your reach, you can use your **reaction** for one melee attack just before it goes.
      It provokes nothing if it:
      - took the Disengage action
      - teleports
      - is moved without using its own movement, action or reaction, as by a shove or a fall
      - moves about while staying within your reach`,
  },
  {
    name: 'Two-weapon fighting',
    summary: 'A bonus attack with light weapons',
    icon: 'swords',
    keywords: 'dual wield offhand',
    markup: `
      - Take the Attack action with a **light** melee weapon in one hand.
      - As a bonus action, attack with a different light melee weapon in the other.
      - The bonus attack adds no ability modifier to its damage, unless the modifier is negative.
      - Either weapon can be thrown if it has that property.`,
  },
  {
    name: 'Grappling',
    summary: 'Athletics to hold, and to escape',
    icon: 'hand',
    keywords: 'grapple wrestle',
    markup: `
      - It replaces one attack of the Attack action and needs a free hand.
      - The target must be in reach and at most one size larger than you.
      - Roll Athletics against its choice of Athletics or Acrobatics. If you win, it is grappled.
      - **Escape** takes its action: Athletics or Acrobatics against your Athletics.
      - **Dragging** it halves your speed, unless it is two or more sizes smaller.
      - Letting go is free.`,
  },
  {
    name: 'Shoving',
    summary: 'Knock prone or push 5 feet',
    icon: 'hand',
    keywords: 'shove trip push',
    markup: `
      - It replaces one attack of the Attack action.
      - The target must be in reach and at most one size larger than you.
      - Roll Athletics against its choice of Athletics or Acrobatics.
      - If you win, either knock it prone or push it 5 feet away.`,
  },
  {
    name: 'Mounted combat',
    summary: 'Riding and falling off',
    icon: 'paw',
    keywords: 'horse mount',
    markup: `
      A mount must be willing and at least one size larger than you. Getting on or off costs half your speed.
      **Controlled.** A trained mount shares your initiative, moves as you direct, and can only Dash, Disengage or Dodge.
      **Independent.** It keeps its own initiative and does as it likes. Intelligent mounts are independent.
      **Falling off.** If the mount is moved against its will, or you are knocked prone, make a DC 10 Dexterity save or land prone within 5 feet. If the mount is knocked prone, your reaction lands you on your feet.
      An opportunity attack that the mount provokes can target either of you.`,
  },
  {
    name: 'Underwater combat',
    summary: 'Which weapons work',
    icon: 'waves',
    markup: `
      | Attack | Has disadvantage unless |
      | Melee weapon | You have a swimming speed, or use a dagger, javelin, shortsword, spear or trident |
      | Ranged weapon | It is a crossbow, net, javelin, spear, trident or dart |
      Ranged weapon attacks always miss beyond normal range. Anything fully immersed resists fire damage.`,
  },
]);
