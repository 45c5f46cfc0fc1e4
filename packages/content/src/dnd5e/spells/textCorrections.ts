/** The arguments of `String.replace`. The pattern must match the spell's markup. */
export type TextCorrection = readonly [pattern: string | RegExp, replacement: string];

const END = /$/;

/** Matches a run-in heading that the package leaves inside its paragraph. */
const INLINE_HEADINGS: TextCorrection = [/^([A-Z]\w+(?: \w+){0,2}\.) /gm, '**$1** '];

const ANIMATED_OBJECT_STATISTICS = `
  | Size | HP | AC | Attack | Str | Dex |
  | Tiny | 20 | 18 | +8 to hit, 1d4 + 4 | 4 | 18 |
  | Small | 25 | 16 | +6 to hit, 1d8 + 2 | 6 | 14 |
  | Medium | 40 | 13 | +5 to hit, 2d6 + 1 | 10 | 12 |
  | Large | 50 | 10 | +6 to hit, 2d10 + 2 | 14 | 10 |
  | Huge | 80 | 10 | +8 to hit, 2d12 + 4 | 18 | 6 |`;

const WEATHER_STAGES = `
  | Stage | Precipitation | Temperature | Wind |
  | 1 | Clear | Unbearable heat | Calm |
  | 2 | Light clouds | Hot | Moderate |
  | 3 | Overcast or ground fog | Warm | Strong |
  | 4 | Rain, hail or snow | Cool | Gale |
  | 5 | Downpour, driving hail or blizzard | Cold | Storm |
  | 6 | — | Arctic cold | — |`;

const SCRYING_MODIFIERS = `| You have | Save modifier |
  | Only heard of the target | +5 |
  | Met the target | +0 |
  | Come to know the target well | −5 |
  | Its likeness or picture | −2 |
  | Its possession or garment | −4 |
  | A part of its body, such as hair | −10 |`;

const TELEPORT_OUTCOMES = `
  | Familiarity | Mishap | Similar area | Off target | On target |
  | Permanent circle | — | — | — | 1–100 |
  | Associated object | — | — | — | 1–100 |
  | Very familiar | 1–5 | 6–13 | 14–24 | 25–100 |
  | Seen casually | 1–33 | 34–43 | 44–53 | 54–100 |
  | Viewed once | 1–43 | 44–53 | 54–73 | 74–100 |
  | Description | 1–43 | 44–53 | 54–73 | 74–100 |
  | False destination | 1–50 | 51–100 | — | — |
  **Familiarity.** A permanent circle counts if you know its sigils. An associated object left the destination no more than six months ago. A place is very familiar if you have often been there, have studied it carefully or can see it now. Seen casually means more than once. Viewed once includes by magic. A description can be a map. A false destination does not exist.
  **On target.** Everyone arrives as intended.
  **Off target.** You miss by a percentage of the distance travelled: roll a d10 twice and multiply the results. A d8 gives the direction, clockwise from north on a 1.
  **Similar area.** You arrive in a place that looks or feels like the destination: usually the nearest, but possibly anywhere on the plane.
  **Mishap.** Each traveller, or the object, takes 3d10 force damage, and the GM rolls on the table again. Every further mishap repeats the damage.`;

/** Clauses that the package has wrong or omits, by spell name. */
export const TEXT_CORRECTIONS: Readonly<Record<string, readonly TextCorrection[]>> = {
  'Animal Friendship': [['spells ends', 'spell ends']],
  'Animate Objects': [['its task is complete.', `$&${ANIMATED_OBJECT_STATISTICS}`]],
  'Antimagic Field': [INLINE_HEADINGS],
  Compulsion: [['can take any', 'can take its']],
  'Control Water': [['\ninstead create', '\nIn a large body of water, you instead create']],
  'Control Weather': [[END, WEATHER_STAGES]],
  'Create or Destroy Water': [
    ['as rain in a 30-foot cube within range', '$& and puts out the exposed flames there'],
  ],
  Creation: [
    [/^\*\*(.+)\.\*\* (.+)/gm, '| $1 | $2 |'],
    ['| Vegetable', '| Material | Duration |\n$&'],
  ],
  'Dominate Beast': [
    ['beguile a creature', 'beguile a beast'],
    ['While the creature', 'While the beast'],
  ],
  Druidcraft: [['faint order', 'faint odor']],
  Earthquake: [INLINE_HEADINGS],
  Entangle: [['starting form', 'starting from']],
  'Find Familiar': [['your action modifier', 'your attack modifier']],
  'Find Steed': [['you choose, such as', 'you choose:']],
  'Floating Disk': [['If can move', 'It can move']],
  'Guards and Wards': [[/design\W+nate/, 'designate']],
  Hallow: [['such as ores', 'such as orcs']],
  'Hideous Laughter': [['target had', 'target has']],
  Imprisonment: [INLINE_HEADINGS],
  'Magic Circle': [
    [
      /^/,
      'Glowing runes mark out a cylinder, 10 feet in radius and 20 feet tall, around a point that you can see on the ground within range.\n',
    ],
  ],
  Mending: [['is no longer', 'is no larger']],
  'Phantasmal Killer': [['At the start of each', 'At the end of each']],
  Polymorph: [
    [
      'A shapechanger automatically succeeds on this saving throw.',
      'Shapechangers and creatures at 0 hit points are unaffected.',
    ],
  ],
  Reincarnate: [
    [/^\*\*(\d+)-(\d+)\.\*\* (.+)/gm, '| $1–$2 | $3 |'],
    ['| 01', '| d100 | Race |\n$&'],
  ],
  Scrying: [[/Knowledge &amp;[^]+-10/, SCRYING_MODIFIERS]],
  Teleport: [[END, TELEPORT_OUTCOMES]],
  'True Polymorph': [
    ['becomes permanent', 'lasts until dispelled'],
    ["Shapechangers aren't", "Shapechangers and creatures at 0 hit points aren't"],
  ],
  'Unseen Servant': [['pouring wind', 'pouring wine']],
  'Wall of Fire': [
    ['The other side o f the wall deals no damage.\n', ''],
    ['feet o f', 'feet of'],
  ],
  Weird: [['At the start of each', 'At the end of each']],
  'Zone of Truth': [
    [
      /An affected creature is aware of the fate.+/,
      'An affected creature knows of the spell. It may refuse to answer, or be evasive, so long as nothing it says is a lie.',
    ],
  ],
};
