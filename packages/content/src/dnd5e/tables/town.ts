import { defineTables } from '../../toolkit/rollTables.ts';

export const RUMOURS = `
  The miller has been buying far more rat poison than there are rats.
  Someone is paying good silver for teeth, and not asking whose.
  The old watchtower showed a light last night. It has had no stairs for years.
  The baron’s new wife casts the shadow of his old one.
  A caravan came in a day early with nobody driving.
  The well water tastes of pennies whenever someone is about to die.
  Goblins have started leaving payment for the chickens they take.
  The priest has stopped saying one particular line of the service.
  A shepherd found steps going down where the lightning struck.
  The hanged man from last spring was seen buying boots in the next town.
  Every cat in the river ward left on the same night.
  The mint is striking coins with the face of a king not yet crowned.
  A dragon is hiring accountants.
  The ferryman will take you to a third bank if you ask properly.
  The garrison has not been paid since harvest, and is taking offers.
  Children all over town are skipping to the same new rhyme. It has directions in it.
  The wizard’s tower is for sale, furnished, and very cheap.
  They dug up the founder to move him, and the coffin was full of maps.
  Wolves walked through the market at dawn, in single file, and touched nothing.
  Someone has been asking after people who look exactly like you.`;

export const TOWN_TABLES = defineTables('Town', [
  { name: 'Tavern rumours', icon: 'beer', dice: 'd20', rows: RUMOURS },
  {
    name: 'Street scenes',
    icon: 'castle',
    dice: 'd12',
    rows: `
    A funeral and a wedding meet in a narrow lane. Neither will back up.
    A child sells maps to “the party’s secret hideout”. They are accurate.
    A runaway barrel rolls downhill, shouting.
    Guards are measuring everyone’s feet against a plaster cast.
    A preacher stops mid-sentence, points at one character and packs up in terror.
    Bailiffs carry a bed out of a house with the debtor still in it.
    A pickpocket slips something into a character’s pocket.
    Two criers shout opposite versions of the same news.
    A pig is on trial, and its lawyer is winning.
    Scaffolding groans above a crowd. There is one round to act.
    A noble’s sedan chair is set down and abandoned by its bearers.
    An apprentice chases a broom that is carrying off the week’s takings.`,
  },
  {
    name: 'Pocket contents',
    icon: 'hand',
    dice: 'd20',
    rows: `
    2d6 cp and a button that matches a character’s coat
    A list of five names, three crossed out
    Half a pie, wrapped in a royal summons
    A wax impression of a key
    1d6 gp, all shaved at the edges
    A pawn ticket for “one sword, talking”
    A love letter with a blank for the name
    A live mouse in a tiny harness
    Loaded dice that always lose
    A ring worth 25 gp, still on the finger
    Directions to a house, ending “do not knock”
    3d6 sp and a note: “the rest when it is done”
    A glass eye that turns to face north
    A watch badge from another city
    A child’s drawing of a monster, labelled “Papa”
    Three doses of something, and one of antidote
    A theater ticket for tonight, in a private box
    A fish hook, point upward: take 1 piercing damage
    A sketch of the party, drawn from above
    Another thief’s hand`,
  },
  {
    name: 'Notice board',
    icon: 'scroll',
    dice: 'd12',
    rows: `
    Wanted: brave persons to sit with Grandmother. She has been dead a week and is getting restless.
    Lost: one shadow, tall. Last seen near the theater. 20 gp.
    Rats in cellar. They have made demands. Negotiator needed.
    Caravan guards sought for the north road. Previous guards also sought.
    Will the person who borrowed the bridge please return it.
    Second needed for a duel at dawn. Principal also needed.
    Alchemist pays 5 gp a day for volunteers with ordinary blood.
    Free to a strong home: egg, warm, about the size of a calf.
    50 gp for proof that my husband is dead. 100 gp if it is recent.
    Experienced crew wanted to move a statue. Must not look at its face.
    The militia drill is cancelled. Do not go to the old fort. All is well.
    To the one in the green cloak: I saw, and I can help. Same place, midnight.`,
  },
  {
    name: 'The morning after',
    icon: 'beer',
    dice: 'd12',
    rows: `
    You wake in the stocks, beside someone who calls you “boss”.
    You own a goat. There is a receipt, and it is for 3d6 gp.
    You are engaged, and the family is delighted and well armed.
    A new tattoo shows part of a map. Someone else has the rest.
    You won 4d10 gp at cards from a person nobody dares to beat.
    You have joined a temple, and are down to preach at noon.
    Your boots are on the roof of the town hall, with the flag.
    You agreed to a duel. You do not know with whom.
    A ballad about your night is already in its ninth verse.
    You hold a stranger’s pack. It is ticking.
    You bought the whole room drinks: lose 2d10 gp and gain a loyal, useless friend.
    You were elected to something.`,
  },
  {
    name: 'Chase complications',
    icon: 'footprints',
    dice: 'd12',
    rows: `
    A cart backs across the lane. Vault it with DC 12 Athletics or lose 15 feet.
    Wet laundry at face height. DC 10 Dexterity save or be blinded until your turn ends.
    A procession fills the street. DC 13 Persuasion or Intimidation opens a gap.
    Spilled lamp oil. DC 12 Dexterity save or fall prone.
    A chained dog lunges: +3 to hit, 1d6 + 1 piercing.
    The roofs part. Jump 12 feet or take the stairs and lose a round.
    The quarry flings coins, and the crowd becomes difficult terrain.
    Two guards seize whoever is running second.
    Rotten cellar doors. DC 13 Dexterity save or drop 10 feet for 1d6 damage.
    Three people in the same cloak split up. DC 14 Perception picks the right one.
    Geese.
    A shortcut through a kitchen gains 20 feet and an enemy for life.`,
  },
  {
    name: 'Odd local laws',
    icon: 'scale',
    dice: 'd12',
    rows: `
    Weapons must be named, and introduced to the gate guard.
    Spellcasters wear a bell.
    No debt can be collected while the debtor is eating.
    Strangers must be vouched for by a resident. Residents charge 5 sp.
    The dead keep their vote for seven years.
    Whistling after dark is a confession of smuggling.
    Whoever draws steel first pays for all the damage, whoever did it.
    Any lawsuit may be settled by a footrace.
    One house must never be mentioned. It is in the main square.
    Treasure is taxed by weight, not value.
    Every party of four or more must include a licensed poet.
    Saving a life makes you liable for what that person does next.`,
  },
  {
    name: 'Festivals',
    icon: 'flag',
    dice: 'd12',
    rows: `
    Turnabout: servants rule until midnight, and their verdicts stand.
    The Eel Run, in which the eels are not the ones running.
    Lantern Night: one light floats downriver for each of the dead. This year one floats back.
    The Silent Fair. All trade is by gesture, and the first to speak buys the beer.
    Giant’s Supper: a huge meal is left on the hill. It has always been eaten.
    The Burning of the Tax Collector, in effigy, usually.
    Masks Week, when no crime done in costume can be tried.
    The Cheese Tilt, fought from the backs of cows.
    Founders’ Quarrel: the town re-enacts an argument and nobody recalls who should win.
    First Furrow, when a stranger must pull the plough for luck.
    The Night of Open Doors. Locking one is an insult to something.
    Liars’ Crown: the best tall tale wins 50 gp, and comes true within the year.`,
  },
  {
    name: 'Books on the shelf',
    icon: 'book',
    dice: 'd12',
    rows: `
    “Owlbears I Have Known”, unfinished
    “A Complete Peerage”, with certain heirs neatly ticked off
    “Cooking for Trolls”, ambiguous throughout
    A hymnal hollowed out to hold a smaller, ruder hymnal
    “On the Harmlessness of Mimics”, which is slightly damp and breathing
    A diary whose last entry is dated next week
    “Sixty Doors and How I Opened Them”: advantage on the next check to pick a lock
    An atlas in which one island has been scratched out of every map
    “Infernal Contracts for the Small Business”, worth 40 gp
    A romance about two of the party, by an anonymous author
    A ledger of bribes, disguised as bad poetry
    A child’s primer in Draconic, scorched at the corners`,
  },
  {
    name: 'Villain motives',
    icon: 'masks',
    dice: 'd12',
    rows: `
    To bring back one person, at any rate of exchange
    To prevent a prophecy, by removing everyone it might mean
    To finish the war that everyone else agreed to forget
    To pay a debt to something that charges interest in towns
    To be stopped by a worthy hero, and so be remembered
    To prove a theory that the academy laughed at
    To make the realm strong enough for what is coming
    To get home, though the door will not close behind them
    To keep a promise made at the age of nine
    To force a silent god to say something
    To hide one small, shameful mistake under ever larger ones
    To give their child everything, including things that belong to others`,
  },
]);
