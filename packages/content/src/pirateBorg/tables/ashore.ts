import { defineTables } from '../../toolkit/rollTables.ts';

export const RUMOURS = `
  The treasure fleet sailed with eleven ships and arrived with twelve.
  The governor has ordered forty coffins, all with locks on the inside.
  There is a reef that pays for wrecks. In cash.
  The hangman is selling the same pirate to three different surgeons.
  A nun on the north cay can sew a soul back in, if you bring it.
  The navy is paying double for sailors who do not dream.
  Somebody caught a fish with tomorrow’s gazette in its belly.
  The fort has powder for one volley, and the rest is pepper.
  All the ASH this month came from one skeleton, and he wants it back.
  A pardon is coming for every pirate who turns in two others.
  The lighthouse has been blinking in words.
  Old Captain Hake buried nothing. It is all in his leg.
  The tide went out at Saint Lazarus on Sunday and has not come back.
  The cook at the Leaking Nun never buys meat.
  A mermaid is asking for one of you by your childhood name.
  The payroll goes by fishing boat. The frigate is the decoy.
  They have found the bottom of the blue hole, and it is a lid.
  Every parrot on the island has started saying the same latitude.
  The plague ship in the roads has music aboard at night.
  Your ship was seen burning off the cape. Next Thursday.`;

export const ASHORE_TABLES = defineTables('Ashore', [
  { name: 'Dockside rumours', icon: 'beer', dice: 'd20', rows: RUMOURS },
  {
    name: 'Shore leave regrets',
    icon: 'beer',
    dice: 'd12',
    rows: `
    You have enlisted in the navy. Twice, for the bounty.
    You are married to the figurehead of another ship. It is legally binding.
    You sold your skeleton for 3d6 silver. The buyer is impatient.
    A new tattoo names the day of your death, misspelled.
    You won a monkey. It has your pistol.
    You wake in a coffin at a well-attended funeral.
    You told everyone where the treasure is. Luckily you were wrong.
    You are d4 teeth poorer and one glass eye richer.
    You bet the ship. Nobody will tell you how it went.
    You founded a religion, and 2d6 followers are waiting outside.
    You wake in the governor’s bed, in the governor’s wig. The governor is under it.
    Nothing happened. You were charming. The crew no longer trusts you.`,
  },
  {
    name: 'Loot the body',
    icon: 'hand',
    dice: 'd20',
    rows: `
    2d6 silver, sewn into the skin
    A pardon, valid from tomorrow
    Half a biscuit and the tooth that lost to it
    A locket with your portrait in it
    d4 dry cartridges, kept somewhere unspeakable
    A key on a string that goes down the throat
    A letter from Mother, who is coming to visit
    A dose of ASH, labelled “Uncle”
    A marked deck with five queens
    A flask of excellent brandy, holed by your shot
    A black spot, addressed to the bearer
    A list of the crew, with prices
    A wooden leg with a smaller wooden leg inside
    Someone else’s ear, with a 15-silver ring in it
    A live crab, holding a ruby and unwilling to discuss it
    A prayer book that has stopped three bullets, but not four
    A receipt for one soul
    A corner of a chart, showing only the X
    A tin whistle that something far away answers
    A pulse`,
  },
  {
    name: 'Uncharted islands',
    icon: 'island',
    dice: 'd12',
    rows: `
    White sand, sweet water and a neat row of shoes
    A colony of marooned captains, with no one to give orders to
    One tree, one noose and a queue
    Goats, wearing the jewellery of a lost expedition
    A perfect copy of a character’s home town, made of coral
    A volcano that accepts silver and gives change
    A fort still fighting a war that ended sixty years ago
    Fruit so good that nobody has ever left. The trees have faces.
    A beach of ground bone, worth a fortune if it is the right kind
    A stepped temple going down, with the sea held back by nothing
    A careened navy frigate, helpless for d4 more days
    Your own footprints, leading inland`,
  },
  {
    name: 'Jungle perils',
    icon: 'trees',
    dice: 'd12',
    rows: `
    Sucking mud. Strength DR 12, or lose a boot and d2 items.
    Ants, in a column as wide as a road, carrying a musket.
    Mosquitoes. Toughness DR 10, or be infected by nightfall.
    A rope bridge, maintained by whatever lives underneath.
    A spiked pit. Agility DR 12 or d6 damage. The last victim has 2d10 silver.
    Drums. They stop whenever you do.
    Shade under a poison tree. Toughness DR 14, or be blind for an hour.
    Monkeys steal the map and appear to be following it.
    The log is a crocodile. So is the next one.
    Orchids growing from a conquistador, who asks for water.
    A flash flood. Agility DR 14, or arrive back at the beach with d4 damage.
    The guide admits to having followed you.`,
  },
  {
    name: 'Treasure map clues',
    icon: 'map',
    dice: 'd12',
    rows: `
    “Forty paces from the palm.” The author had one leg, and the palm has moved.
    “Where the dead man points.” There are nine, and they disagree.
    “Dig where the shadow of the cross falls at midnight.”
    “Under my wife.” He had six, in four cemeteries.
    “Through the left eye, and mind the tongue.”
    “Follow the river that runs uphill on the ebb.”
    “Ask the parrot.” The parrot wants a share.
    “Three fathoms below the bell that no one rang.”
    “Bring a friend you can spare.”
    “Sail west until the compass is frightened.”
    “It shows only when wet.” Seawater does not work. Nor does rum.
    “Not here”, on every island but one.`,
  },
  {
    name: 'Tavern brawl',
    icon: 'swords',
    dice: 'd12',
    rows: `
    The chandelier comes down with three people on it. Agility DR 12 or d4 damage.
    Someone swings a peg leg with the owner still attached.
    The fiddler speeds up. Everyone acts twice this round.
    Spilled rum meets a dropped pipe.
    The landlady produces a swivel gun.
    A stranger hands you a baby and wades in.
    The floor gives way to the smugglers’ cellar, and the smugglers.
    The press gang waits outside, collecting whoever is thrown out.
    A corpse from the wake in the back room joins in.
    You are hit by a purse: 1 damage and 2d10 silver.
    Your opponent recognises you as family, and hits harder.
    The evening hymn rings. All kneel for a round, then resume.`,
  },
  {
    name: 'Colonial sentences',
    icon: 'scale',
    dice: 'd12',
    rows: `
    Hanging at dawn, and again at noon for those who missed it
    A fine of everything, plus costs
    Staked below the tide line, with a good view
    Seven years in the navy, or death if you plead well
    Branded with a P. The smith has only a B.
    2d6 lashes, to be shared among you as you see fit
    The gibbet, with an occupant who wants to talk
    Marriage to the magistrate’s niece, who has buried five
    Sent down in the diving bell to see what took the last one
    Marooned with one pistol and your worst friend
    Freedom, on delivery of your captain within a month
    Appointed governor. Nobody else will do it, and you will learn why.`,
  },
  {
    name: 'Desperate recruits',
    icon: 'users',
    dice: 'd12',
    rows: `
    A superb gunner, stone blind
    Three children in a long coat, who are the best topman you ever saw
    A surgeon who has so far worked only on horses and the dead
    A navy spy, so useful that it seems a shame to mention it
    A nun with a boarding axe and a list
    A cook who asks everyone’s weight
    A navigator who is only right when drunk
    A gentleman writing a book
    A skeleton in a false beard
    The sole survivor of nine ships
    A carpenter who talks to the hull, and passes on its complaints
    Your previous captain, very humble, with the rope marks fading`,
  },
]);
