import { BackendError, type AiResult, type ModeRequest } from '@tableside/core/backendApi';
import { getGameSystem } from '@tableside/core/gameSystems';
import { z } from 'zod';
import type { GameContent, Passage } from '../gameContent.ts';
import { createAnswerFormat } from '../modelClient.ts';
import type { AskModel } from './common.ts';

const SEARCH_HIT_COUNT = 20;
const PASSAGE_COUNT = 5;
const PREVIOUS_PROMPT_PASSAGE_COUNT = 2;

const ANSWER_FORMAT = createAnswerFormat(
  z.object({
    passageNumbers: z
      .array(
        z
          .int()
          .min(1)
          .max(PASSAGE_COUNT + PREVIOUS_PROMPT_PASSAGE_COUNT),
      )
      .max(3)
      .describe('The passages that answer the question. Empty if none does.'),
    answer: z.string().min(1).max(900),
  }),
);

/** BM25 prefers short texts, so an entry that `question` names is moved ahead of the others. */
function findPassages({ searchPassages }: GameContent, question: string, limit: number): Passage[] {
  const paddedQuestion = ` ${question.toLowerCase()}`;
  const getNamedLength = ({ name }: Passage): number =>
    paddedQuestion.includes(` ${name.toLowerCase()}`) ? name.length : 0;
  return searchPassages(question, SEARCH_HIT_COUNT)
    .sort((first, second) => getNamedLength(second) - getNamedLength(first))
    .slice(0, limit);
}

export async function answerRulesQuestion(
  { system, prompt, previousPrompt }: ModeRequest<'rules'>,
  content: GameContent,
  askModel: AskModel,
): Promise<AiResult> {
  const passages = [
    ...new Set([
      ...findPassages(content, prompt, PASSAGE_COUNT),
      ...findPassages(content, previousPrompt ?? '', PREVIOUS_PROMPT_PASSAGE_COUNT),
    ]),
  ];
  if (passages.length === 0) throw new BackendError('noMatchingRules');

  const { answer, passageNumbers } = await askModel({
    format: ANSWER_FORMAT,
    instructions: [
      `You answer a game master's ${getGameSystem(system).name} rules question during play. Use only` +
        ' the numbered passages. Give the ruling first, in at most four plain sentences.',
      ...passages.map(({ name, text }, index) => `[${index + 1}] ${name}\n${text}`),
    ].join('\n\n'),
    prompt: previousPrompt ? `Earlier question: ${previousPrompt}\n\nQuestion: ${prompt}` : prompt,
  });

  const citedPassages = passageNumbers.flatMap((number) => passages[number - 1] ?? []);
  // An answer without a source would come from the model's memory instead of the rules.
  if (citedPassages.length === 0) throw new BackendError('noMatchingRules');

  const namesById = new Map(citedPassages.map(({ entryId, name }) => [entryId, name]));
  const citations = [...namesById].map(([entryId, name]) => ({ entryId, name }));
  return { kind: 'rules', answer, citations };
}
