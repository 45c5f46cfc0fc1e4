import { defineTables } from '../../toolkit/rollTables.ts';

export const DUNGEON_TABLES = defineTables('Dungeon', [
  {
    name: 'Dungeon rooms',
    icon: 'castle',
    dice: 'd20',
    rows: `
    A banquet hall with the furniture bolted to the ceiling
    A cistern crossed by stepping stones, one of which is breathing
    A barracks where every bed is made and warm
    A chapel whose idol has been turned to face the wall
    A library of clay tablets, shelved above a very brittle floor
    A kitchen with a cauldron big enough to have a ladder
    A gallery of portraits, all of the same person at the same age
    A forge, cold, with a half-made key on the anvil
    A nursery for something with a six-foot cradle
    A prison whose cells lock from the inside
    A mushroom farm, in rows, with name markers
    A map room with a model of the dungeon and tiny figures of the party
    A well shaft with doors all the way down
    A throne room where the throne faces a second, larger throne
    An armory of weapons for three-armed soldiers
    A crypt with every lid neatly stacked in a corner
    A bathhouse, still steaming
    A counting room with 4d10 sp glued to the floor
    A theater with skeletons in the seats and the curtain about to rise
    A tidy office. The sign says “Back in five minutes”.`,
  },
  {
    name: 'Strange doors',
    icon: 'door',
    dice: 'd12',
    rows: `
    Swollen oak. DC 13 Strength opens it, loudly.
    Iron, with eleven locks. Only the rusty one is locked.
    A carved face that opens for a secret it has not heard
    Barricaded from this side, in a hurry
    Painted on the wall, but the keyhole is real
    One foot high, with a doormat
    Hot at the top and frosted at the bottom
    Opens to a polite knock and nothing else
    A curtain of chains, each ending in a small bell
    Chalked with “NOT THIS ONE” in a character’s handwriting
    Holding back three feet of water
    Ajar, with a bucket balanced on top. The bucket holds gray ooze.`,
  },
  {
    name: 'Sounds in the dark',
    icon: 'ghost',
    dice: 'd12',
    rows: `
    Digging, which stops when you listen and resumes closer
    A ball bouncing down a long flight of stairs
    The party’s own conversation from ten minutes ago
    A chain being paid out, link by link, for a very long time
    Someone practicing the flute, and improving
    Wet footsteps on the ceiling
    A dinner gong, then many doors opening
    Snoring, felt through the boots
    A voice counting down from forty
    A blade on a whetstone, and a contented hum
    Weeping that turns out to be a hinge. Then a hinge that turns out to be weeping.
    A whispered “shh, they’re coming”`,
  },
  {
    name: 'Quick traps',
    icon: 'hazard',
    dice: 'd12',
    rows: `
    A groove across the walls at neck height. Scythe: +6 to hit, 2d10 slashing.
    One clean flagstone. A 20-foot pit: DC 13 Dexterity save or 2d6 bludgeoning.
    Soot opposite a carved mouth. Flame: 4d6 fire, DC 13 Dexterity save for half.
    Dead flies under a chest. Gas: DC 12 Constitution save or poisoned for 1 hour.
    Hinges on the stair treads. A slide: DC 14 Dexterity save or go down one level.
    A copper door handle and a smell of storms. 3d6 lightning, DC 13 Constitution save for half.
    Drains in a dry room. The doors lock, and it floods in 5 rounds.
    A rope lying too casually. Snare: DC 12 Dexterity save or hang 10 feet up.
    Weapons stuck to the ceiling. Lodestone: DC 14 Strength save, or metal armor joins them.
    Scrapes on the floor of an arch. A portcullis splits the party; DC 18 Strength lifts it.
    A thread at ankle height. It only rings a bell, far away.
    An obvious lever marked “Trap”. It disarms the real one.`,
  },
  {
    name: 'Trinkets',
    icon: 'gem',
    dice: 'd20',
    rows: `
    A thimble that is always full of rain
    A wanted poster for a crime dated next year
    A wooden duck that turns to face the nearest dragon
    One page of a play, in which you have a line
    A jar holding a very small echo
    A medal for a battle that nobody has heard of
    A spoon that makes everything taste of home
    A chess pawn that is a little further along each morning
    A glove with six fingers, well worn
    An invitation to a coronation, with the kingdom left blank
    A candle stub that casts darkness an inch deep
    A baby tooth as long as a dagger
    A compass that points to where you last slept well
    A snail shell with a tiny lit window
    A key labelled “in case it works”
    A mirror that runs one second late
    A knot that nobody has been able to cut
    A pressed flower that smells of smoke before a fire
    A bell with no clapper, which dogs can hear
    A receipt for this trinket, signed by you`,
  },
  {
    name: 'Magic item quirks',
    icon: 'wand',
    dice: 'd12',
    rows: `
    It sighs when put away.
    It compares you, aloud and unfavorably, with its last owner.
    It is always slightly wet.
    Cats follow it.
    It works only after being thanked for last time.
    It grows warm near the heirs of its maker.
    Its bearer’s hair moves as if underwater.
    It plays a short fanfare on a natural 20, however stealthy the moment.
    It turns up each morning on top of the bearer’s chest.
    It bears a royal inventory number.
    It smells of fresh bread when undead are near.
    It is afraid of heights.`,
  },
  {
    name: 'Magic gone wrong',
    icon: 'sparkles',
    dice: 'd20',
    rows: `
    The caster and the target swap places.
    Gravity tilts ten degrees to the north for 1 minute.
    Every flame within 60 feet becomes a moth of the same brightness.
    The caster’s voice arrives one round late for an hour.
    1d4 copies of the caster’s hat appear, on other people.
    Everyone within 10 feet heals 2d6 and smells of mint.
    The floor within 15 feet turns to ice.
    The nearest object wakes up and has questions.
    The caster floats a foot off the ground for 1d10 minutes, without traction.
    All writing within 30 feet is translated into Goblin.
    A thunderclap deals 1d8 thunder damage to everyone within 15 feet.
    The spell happens again next round, at a random target.
    The caster turns invisible, but their skeleton does not.
    Every lock within 60 feet opens, and every buckle.
    It is suddenly autumn, in a 30-foot radius.
    A confused sheep appears. It is the same sheep every time.
    The caster’s shadow leaves, and returns at dawn with 2d6 gp.
    Nobody within 30 feet can lie for 1 minute.
    An invoice for the spell flutters down.
    The caster regains the slot, and something else regains one too.`,
  },
  {
    name: 'Battlefield twists',
    icon: 'swords',
    dice: 'd12',
    rows: `
    A lantern breaks. Fire spreads 5 feet a round and deals 1d6 damage.
    1d4 reinforcements arrive, out of breath and on the wrong side of a gap.
    The floor cracks. It falls at the end of next round.
    One enemy offers to change sides, for a price, loudly.
    A bystander wanders in, reading.
    The lights go out.
    The leader falls back and starts burning papers.
    A hungry third party arrives and attacks whoever is bleeding most.
    Dust or smoke heavily obscures half of the field.
    What they are fighting over starts rolling toward the edge.
    Water pours in. In two rounds, everything is difficult terrain.
    An enemy’s helmet comes off, and someone knows that face.`,
  },
]);
