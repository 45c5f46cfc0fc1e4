import type { Art } from '../../art/index.ts';
import type { BestiaryEntry } from '../../bestiary/index.ts';
import type { CharacterSheetDraft } from '../drafts/characterSheetDraft.ts';
import type { MonsterDraft } from '../drafts/monsterDraft.ts';

const FIGURES_BY_CLASS = new Map([
  ['barbarian', 'barbarian'],
  ['bard', 'lyre'],
  ['cleric', 'sun-priest'],
  ['druid', 'cowled'],
  ['fighter', 'visored-helm'],
  ['monk', 'monk-face'],
  ['paladin', 'black-knight-helm'],
  ['ranger', 'bowman'],
  ['rogue', 'rogue'],
  ['sorcerer', 'witch-face'],
  ['warlock', 'warlock-hood'],
  ['wizard', 'wizard-face'],
]);

function splitWords(text = ''): string[] {
  return text.toLowerCase().split(' ');
}

/** Gives `defaultArt` the figure of the character's first class, if that class has one. */
export function suggestCharacterArt(
  draft: Pick<CharacterSheetDraft, 'class'>,
  defaultArt: Art,
): Art {
  const [className = ''] = splitWords(draft.class);
  return { ...defaultArt, figure: FIGURES_BY_CLASS.get(className) ?? defaultArt.figure };
}

/** Returns the art of the monster whose name ends in the same word, or else has the same type. */
export function suggestMonsterArt(
  draft: Pick<MonsterDraft, 'name' | 'type'>,
  monsters: readonly BestiaryEntry[],
  defaultArt: Art,
): Art {
  const lastWord = splitWords(draft.name).at(-1);
  const match =
    monsters.find(({ name }) => name === draft.name) ??
    monsters.find(({ name }) => splitWords(name).at(-1) === lastWord) ??
    monsters.find(({ type }) => type === draft.type);
  return match ? { ...match.art, seed: defaultArt.seed, imagePath: null } : defaultArt;
}
