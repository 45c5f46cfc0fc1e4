import { defineTables } from '../../toolkit/rollTables.ts';

export const WILDERNESS_TABLES = defineTables('Wilderness', [
  {
    name: 'On the road',
    icon: 'footprints',
    dice: 'd20',
    rows: `
    A toll booth, freshly built, staffed by two children and a very large dog.
    A knight asleep in the saddle. The horse seems to know where it is going.
    Pilgrims walking backward, so as not to turn from their shrine.
    An overturned wagon of cabbages, and a driver too anxious that you not help.
    A messenger, dying, with a letter addressed to the villain.
    The bridge is out. A troll offers to carry people over for 1 gp each.
    A prison cart with the door open and the guards locked inside.
    A peddler selling things that the party lost years ago.
    Refugees from a town that the party has just left in good order.
    A milestone with one more destination than the road has.
    2d6 soldiers, going home, who have not heard that they deserted.
    A hunt crosses the road. The quarry stops to ask for help.
    A rival party, coming back, short one member and not speaking.
    A giant’s boot, with a family living in it.
    An inn on wheels, drawn by twelve oxen, going your way.
    A gibbet whose occupant offers directions.
    Sheep block the road for 1d4 hours. One of them is counting the party.
    A tax collector, robbed of all but his ledger, who would like an escort.
    A circus, burying its strongman with difficulty.
    A fresh grave, with a character’s name spelled almost right.`,
  },
  {
    name: 'Landmarks',
    icon: 'mountain',
    dice: 'd12',
    rows: `
    A stone hand, forty feet high, with a nest in its palm
    A waterfall that runs red for an hour at dusk
    An oak grown through a suit of armor, lifting it twenty feet
    Seven standing stones and a socket for an eighth
    A ship, keel up, on a hilltop
    A perfectly round lake that reflects a tower which is not there
    A stair cut into a cliff, with steps four feet high
    A field of swords, planted like barley
    A dragon’s skull used as a sheepfold
    A mile of paved road with no beginning or end
    A hot spring ringed by very lifelike statues of bathers
    A tree hung with hundreds of keys`,
  },
  {
    name: 'Night watch',
    icon: 'moon',
    dice: 'd12',
    rows: `
    The insects stop, all together, for a slow count of ten.
    Another campfire appears on the far ridge, with the same number of figures.
    A sleeping companion holds one half of a sensible conversation.
    A fox drops a human finger, with a ring worth 25 gp, and waits to be paid.
    Rain. The camp turns out to be in a streambed.
    A lost child asks to share the fire. By dawn there is only a gold leaf.
    Something large lies down just outside the light, and sighs.
    Raccoons make off with 1d4 days of rations unless stopped with DC 13 Perception.
    A ghostly army marches through, and one soldier breaks step to stare.
    A star falls, close enough to hear it land.
    The horses have been groomed and their manes plaited.
    There is one more bedroll than there should be.`,
  },
  {
    name: 'Campsites',
    icon: 'tent',
    dice: 'd12',
    rows: `
    A dry cave with firewood stacked and a note: “Replace what you use, or else.”
    A roofless chapel where no wind blows
    An island in a stream, until it rains
    A hollow tree that sleeps six and creaks in Sylvan
    A barrow’s doorstep, warm from within
    A ledge with a view of tomorrow’s trouble
    An abandoned charcoal burner’s hut, barred from outside
    A ring of mushrooms on irresistibly soft moss
    The last party’s camp, with the tents still up
    Under a bridge, with a rent box
    A thicket that hides a fire completely, and has one exit
    A shallow dip, which from above is clearly a footprint`,
  },
  {
    name: 'Foraging finds',
    icon: 'trees',
    dice: 'd12',
    rows: `
    1d6 pounds of blackberries, and a bear with a prior claim
    A snared rabbit, in someone else’s snare
    Wild honey: 2d4 pounds for whoever will take 1d4 piercing damage
    Mushrooms that feed four and turn their tongues luminous
    A spring so cold and clean that it ends one level of exhaustion, once
    An orchard gone wild around a chimney
    Eggs, three, each as large as a loaf
    Trout so tame that catching them feels like fraud
    Bitter moss that works as 1d4 uses of a healer’s kit
    A smuggler’s cache of cheese
    Truffles worth 3d6 gp, and a boar who was getting to them
    Roots that scream, but taste like buttered parsnip`,
  },
  {
    name: 'Travel mishaps',
    icon: 'hazard',
    dice: 'd12',
    rows: `
    A mount throws a shoe. Slow pace until it sees a smith.
    The ford is deeper than it looks. DC 12 Athletics, or lose one loose item.
    The map shows the river on the wrong side. Lose 1d4 hours.
    Damp gets into the food and spoils 1d6 rations.
    Scree gives way. DC 13 Dexterity save or 2d6 bludgeoning damage.
    Wasps. Everyone runs 300 feet in a different direction.
    A shortcut saves two hours and crosses someone’s sacred ground.
    Bad water. DC 11 Constitution save, or be poisoned until the next rest.
    A boot sole comes off. That character’s speed drops 5 feet until it is mended.
    A grass fire is coming, at about the speed of a walk.
    Fog. When it lifts, the party is somewhere better, but wrong.
    Something important was left at last night’s camp.`,
  },
  {
    name: 'Omens and dreams',
    icon: 'eye',
    dice: 'd12',
    rows: `
    Crows land in a ring around one character, facing outward.
    Everyone dreams of the same door. One of them opened it.
    The campfire burns with the shape of a crown in it, upside down.
    A stag walks by with a lit candle on each tine.
    You dream of your own funeral. The villain gives a moving speech.
    Every coin in one purse shows tails.
    The river runs backward for as long as it takes to notice.
    A newborn lamb speaks one word: the name of a town.
    You wake with earth under your nails and a key in your hand.
    Two moons show in the water, and one in the sky.
    A dead friend sets the table in a dream, and lays one extra place.
    All the swords hum at dawn, pointing the same way.`,
  },
]);
