// The browser serialises each function and runs it in the tab, so none can use its module's scope.

interface Attribute {
  name: string;
  current: unknown;
  max: unknown;
}

interface AttributeCollection {
  backboneFirebase?: { reference: { once(event: 'value'): Promise<unknown> } };
  models: { attributes: Attribute }[];
}

interface CharacterModel {
  id: string;
  get(key: 'name' | 'controlledby' | 'charactersheetname'): string | undefined;
  attribs: AttributeCollection;
  characterSheet?: {
    shortName?: string;
    headlessRelay?: {
      getComputed(request: { characterId: string; property: string }): Promise<unknown>;
    };
  };
}

declare const window: {
  Campaign?: { characters?: { models: CharacterModel[] } };
  BackboneFirebase: new (
    collection: AttributeCollection,
  ) => NonNullable<AttributeCollection['backboneFirebase']>;
};

export interface JournalEntry {
  id: string;
  name: string;
  isPlayerControlled: boolean;
}

export type Journal = { status: 'loaded'; entries: JournalEntry[] } | { status: 'gameNotLoaded' };

export interface SheetData {
  name: string;
  charactersheetname: string;
  attribs: Attribute[];
}

export function getJournal(): Journal {
  const characters = window.Campaign?.characters?.models;
  if (!characters) return { status: 'gameNotLoaded' };
  const entries = characters.map((character) => ({
    id: character.id,
    name: character.get('name') ?? '',
    isPlayerControlled: Boolean(character.get('controlledby')),
  }));
  return { status: 'loaded', entries };
}

export async function loadSheet(
  characterId: string,
  timeoutsMs: { attributes: number; totals: number },
): Promise<SheetData> {
  const character = window.Campaign?.characters?.models.find(({ id }) => id === characterId);
  if (!character) throw new RangeError(`characterId ${characterId} is not in the game`);
  const { attribs: collection, characterSheet } = character;

  function applyTimeout<Value>(
    promise: Promise<Value> | undefined,
    timeoutMs: number,
  ): Promise<Value | undefined> {
    const timeout = new Promise<never>((_, reject) => {
      setTimeout(() => reject(new Error(`no response within timeoutMs ${timeoutMs}`)), timeoutMs);
    });
    return Promise.race([promise, timeout]);
  }

  /** Returns no attribute if the sheet does not compute `property`. */
  async function computeTotal(property: string): Promise<Attribute[]> {
    const request = characterSheet?.headlessRelay?.getComputed({ characterId, property });
    const result = await applyTimeout(request, timeoutsMs.totals).catch(() => undefined);
    const current = result instanceof Object && 'current' in result ? result.current : result;
    return ['number', 'string'].includes(typeof current)
      ? [{ name: property, current, max: '' }]
      : [];
  }

  // Roll20 loads a character's attributes only when its sheet is first opened.
  collection.backboneFirebase ??= new window.BackboneFirebase(collection);
  await applyTimeout(collection.backboneFirebase.reference.once('value'), timeoutsMs.attributes);

  const name = character.get('name') ?? '';
  const charactersheetname = character.get('charactersheetname') || characterSheet?.shortName || '';
  const attribs = collection.models.map(({ attributes }) => ({
    name: attributes.name,
    current: attributes.current,
    max: attributes.max,
  }));

  // A character that changed sheets keeps the stale attributes of the other sheet.
  const isStoreAttribute = (attribute: Attribute): boolean =>
    ['store', 'appState'].includes(attribute.name);
  const is2024Sheet = charactersheetname !== 'ogl5e' && attribs.some(isStoreAttribute);
  if (!is2024Sheet) {
    return {
      name,
      charactersheetname,
      attribs: attribs.filter((attribute) => !isStoreAttribute(attribute)),
    };
  }
  const abilities = ['strength', 'dexterity', 'constitution', 'intelligence', 'wisdom', 'charisma'];
  const properties = [
    'hp_max',
    'ac',
    'level',
    'initiative_bonus',
    'passive_wisdom',
    ...abilities.flatMap((ability) => [ability, `${ability}_save_bonus`]),
  ];
  const totals = await Promise.all(properties.map(computeTotal));
  return {
    name,
    charactersheetname,
    attribs: [...attribs.filter(isStoreAttribute), ...totals.flat()],
  };
}
