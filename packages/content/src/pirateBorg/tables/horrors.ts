import { defineTables } from '../../toolkit/rollTables.ts';

export const CURIOS = `
  A compass that points to whoever hates you most
  A conch that repeats the last words of the drowned
  A candle that burns only underwater
  A coin that returns to you, through the skin
  A ship in a bottle, with a tiny crew begging for water
  A noose that tightens near officers
  A glass eye that shows what its last owner sees now
  A knotted cord with one gale left in it
  A jawbone that chatters when land is near
  A pistol ball with your name on it, safest in your own pocket
  A mermaid’s comb; she knows who has it
  An hourglass of ASH that runs upward near the dead`;

export const HORROR_TABLES = defineTables('Curses and horrors', [
  { name: 'Cursed curios', icon: 'gem', dice: 'd12', rows: CURIOS },
  {
    name: 'Sea curses',
    icon: 'skull',
    dice: 'd12',
    rows: `
    All drink turns to seawater at your lips, unless it is stolen.
    You are landsick: +2 DR to everything on solid ground.
    Gulls follow you everywhere, and give away your position.
    Your reflection drowned, and floats face down in every mirror.
    You cough up one live sprat for every lie.
    Silver you hold overnight becomes fish scales, d10 coins at a time.
    Barnacles. They count as light armor, and they are spreading.
    The tide rises and falls in your lungs. Be sitting down at noon.
    Every rope you touch ties itself into a noose.
    Those you kill turn up in your hammock, wanting to chat.
    You cannot refuse a wager.
    You cannot die at sea. You can do everything short of it.`,
  },
  {
    name: 'Ill omens',
    icon: 'moon',
    dice: 'd12',
    rows: `
    An albatross lands, looks at the crew and hangs itself in the rigging.
    The ship’s bell rings once for each person aboard, less one.
    The bread bleeds.
    Sharks follow the ship in order of size.
    The moon rises with a bite out of it.
    The sailmaker has started on the shrouds without being asked.
    Every tattoo aboard faces aft.
    The anchor comes up polished.
    A drowned man passes, swimming hard the other way.
    The cat says “oh no”.
    Your shadow goes below and will not come up.
    The captain is being kind.`,
  },
  {
    name: 'Bad ASH',
    icon: 'flask',
    dice: 'd12',
    rows: `
    You remember the death of whoever this was. It was you that killed them.
    Your skeleton would like a turn. The GM moves you for d4 rounds.
    You see everyone as they will look after a month in the water.
    Your heart stops for an hour. The undead take you for a colleague.
    You speak only a dead language until dawn, and it is mostly complaints.
    You feel no pain. The GM tracks your HP in secret for a day.
    You know where this person buried 2d6 × 10 silver, and miss their wife.
    d4 teeth leave, under their own power.
    You glow faintly green. It lasts for d6 nights.
    The sea is whispering, and it has a point. Spirit DR 12, or walk in.
    You sneeze out a small, complete ghost.
    It was chalk. You have been embarrassing for nothing.`,
  },
  {
    name: 'Ritual backlash',
    icon: 'sparkles',
    dice: 'd12',
    rows: `
    It works, on the nearest friend.
    You vomit d4 gallons of seawater and one eel.
    All powder within 30 feet is soaked. All rum is powder.
    Something answers, and puts you on a list.
    Your hands swap sides until you next sleep.
    The nearest corpse sits up and corrects your pronunciation.
    You age d10 years, all in one leg.
    It rains inside, wherever you are, for a day.
    Every fish within a mile surfaces and stares.
    Your voice is traded with that of the ship’s goat.
    The ritual happens tomorrow at the same time, wherever you are.
    A tentacle reaches from your sleeve, takes d6 silver and withdraws.`,
  },
  {
    name: 'What the dead want',
    icon: 'ghost',
    dice: 'd12',
    rows: `
    Their share, with interest
    To be relieved of the watch by a proper officer
    Their skull back; it is on somebody’s flagpole
    To hear how the battle came out, and it had better be good
    One drink that does not fall straight through
    The name of whoever is snorting their brother
    A letter delivered to a port that sank
    To finish the song
    A replacement, about your size
    To be told that it was not their fault. It was.
    Dry socks
    Nothing. They just like the work.`,
  },
  {
    name: 'Scars and souvenirs',
    icon: 'heart',
    dice: 'd12',
    rows: `
    A ball lodged near the spine, which aches before cannon fire
    An ear gone. You still hear what it hears, inside the shark.
    A dent in the skull that holds exactly one tot
    Two fingers sewn back on in the wrong order
    A ring of sucker marks that other sailors salute
    A silver plate in the head, worth 20 to anyone with a chisel
    A voice like a hinge
    A splinter of your old ship, which is putting out leaves
    A scar in the shape of a coastline. Somebody recognises it.
    Hair turned white on the side that saw it
    A permanent grin
    Not a mark. Nobody believes the story.`,
  },
  {
    name: 'Last words',
    icon: 'speech',
    dice: 'd12',
    rows: `
    “It’s buried under the… oh, what’s the word.”
    “Tell my wives.”
    “That one isn’t loaded.”
    “I was the one feeding it. Someone will have to.”
    “See you Tuesday.”
    “Don’t let the cook have me.”
    “I lit it about a minute ago.”
    “The captain isn’t the captain.”
    “Check my other leg.”
    “Oh. It’s you again.”
    “I never could swim, you know.”
    “Grind me fine, and don’t take less than fifty.”`,
  },
]);
