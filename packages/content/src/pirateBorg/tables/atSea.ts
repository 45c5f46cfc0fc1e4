import { defineTables } from '../../toolkit/rollTables.ts';

export const CARGOES = `
  Sugar, and every ant in the hemisphere
  Rum, guarded by a temperance society
  Two hundred left boots; the rights are on another ship
  Church bells, stuffed with muskets
  Coffins of foreign soil, one of them ajar
  A menagerie, lately uncaged
  Gunpowder, labelled as flour
  Flour, labelled as gunpowder
  Kegs of ASH, whispering
  The new governor, in a crate for his own safety
  Tobacco, worth a fortune until it gets wet
  Wanted posters of the crew, by the thousand`;

export const FLAGS = `
  A skeleton shrugging
  An hourglass with no sand in it
  Plain red, and still wet
  A heart, a knife and a fork
  Six nations’ colours, sewn together to save time
  A skull with its own eyepatch, moustache and monogram
  A white flag, which has worked eleven times
  A mermaid, the wrong way round
  Somebody’s trousers
  A price list
  A black field with an eye that follows you
  Your flag`;

export const SEA_TABLES = defineTables('At sea', [
  {
    name: 'A day at sea',
    icon: 'waves',
    dice: 'd20',
    rows: `
    A sail on the horizon copies every turn you make.
    The water casks have gone bad. d4 days remain.
    A stowaway is found, and claims to own the ship.
    Dolphins escort you, then stop dead at an invisible line.
    The lead line comes up with a note tied to it.
    A man overboard is rescued. Nobody was missing.
    The rats are building a raft.
    A whale surfaces with a harpoon, a line and a boat of skeletons in tow.
    A merchantman surrenders before you have noticed it.
    Weevils finish the biscuit and start on the spoons.
    A waterspout drops d6 live pigs on the deck.
    The cook and the gunner are no longer speaking. Both are armed.
    Bells ring below the keel all night.
    A navy patrol signals for your papers and your surgeon.
    The stars are wrong for an hour.
    A bumboat sells fresh fruit, 300 miles from land.
    Someone has been sawing at the rudder cables.
    You pass a buoy with your ship’s name on it and a wreath.
    The ship’s cat has kittens, and one of them has gills.
    Fair wind and no deaths. Everyone heals d4 and feels uneasy.`,
  },
  { name: 'Captured cargo', icon: 'backpack', dice: 'd12', rows: CARGOES },
  { name: 'Flags on the horizon', icon: 'flag', dice: 'd12', rows: FLAGS },
  {
    name: 'Flotsam',
    icon: 'anchor',
    dice: 'd12',
    rows: `
    A barrel of rum with a man in it, who does not want rescuing
    A bottle holding a message: “Behind you”
    A four-poster bed, made, with the sheets turned down
    A figurehead that asks to be put ashore
    A hen coop with d6 furious survivors
    A sea chest with 3d10 silver and a hand that will not let go
    The stern of a ship, with a bite mark
    A mailbag with next month’s convoy orders
    A cradle, rocking against the swell
    A keg of dry powder with the fuse just gone out
    An oar, rowing
    A door, upright, locked`,
  },
  {
    name: 'Derelicts',
    icon: 'ship',
    dice: 'd12',
    rows: `
    Dinner is on the table, still hot. There is a place card for each of you.
    The crew are all in the rigging, and will not come down or say why.
    Every surface is nailed over with shoes.
    She is full of seawater to the hatches, and floats anyway.
    The log is up to date, and describes you boarding.
    One fat passenger remains, and says that the others left.
    The guns have been fired inward.
    She is a painted shell, growing from the head of something below.
    The hold is a garden, and the crew are the beds.
    She is your ship, twenty years older.
    Skeletons work her perfectly, and are looking for a captain.
    Nothing is wrong. She is sound, rich and empty. Go on.`,
  },
  {
    name: 'Broadside aftermath',
    icon: 'bomb',
    dice: 'd12',
    rows: `
    Splinters sweep the deck. Defend, or take d6 damage.
    A gun breaks loose and crosses the deck with every roll.
    The wheel is gone. The helmsman’s hands are still on it.
    Fire, d4 rounds from the magazine.
    A mast falls across both ships, making a bridge.
    Holed at the waterline. Someone must plug it, with something or someone.
    The rum store is hit. Test the crew’s morale.
    A ball lands at your feet, hissing, and rolls toward the hatch.
    Smoke hides everything for a round. When it clears, there is a third ship.
    The colours are shot away, and the enemy thinks you have surrendered.
    A hidden compartment bursts, showering the captain’s private silver.
    The blood in the water has been noticed.`,
  },
  {
    name: 'Crew grievances',
    icon: 'users',
    dice: 'd12',
    rows: `
    The shares were counted by someone who can count.
    The dead crew do not sleep, and are making the rest look bad.
    Somebody whistled, and they want a name.
    The captain’s parrot has a vote, and they suspect it has two.
    It has been turtle for nineteen days.
    They were promised a short life and a merry one, and it has been neither.
    The new hand is a Jonah. They have already drawn the plank.
    The shanty has only one verse.
    They want the thing in the hold either fed or thrown overboard.
    The compensation for a leg is less than the price of a peg.
    The figurehead has been looking at them.
    They have no complaints, and have all been sharpening things.`,
  },
]);
