import type { Campaign } from '@tableside/core/campaign';
import { defineCommand } from '@tableside/core/commands';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { saveJournalEntry, type JournalContent } from '@tableside/core/journal';
import { createId } from '@tableside/core/random';

const ENTRY_INTERVAL_MS = 3 * 24 * 60 * 60 * 1000;

const SAMPLE_ENTRIES: Record<GameSystemId, JournalContent[]> = {
  dnd5e: [
    {
      title: 'Session 4: The Guard Hall',
      body: [
        '<p>The tide is out until dawn. <b>Goblins</b> hold the hall, and they know the party is coming.</p>',
        '<br><blockquote><p>Black water laps at the stairs. Somewhere below, a chain drags over stone.</p></blockquote>',
        '<br><h2>Secrets to reveal</h2>',
        '<ul><li>The ferryman sold them out.</li><li>The signet opens the vault.</li><li>The king is <i>still holding court</i>.</li></ul>',
      ].join(''),
    },
    {
      title: 'The abbess’s letter',
      body: '<p>Leave the crown to the river. It has drowned better people than you.</p>',
    },
    {
      title: 'Session 3: The crossing',
      body: '<p>Mara lifted the signet from the shrine. Borin promised the ferryman a favour.</p>',
    },
  ],
  pirateborg: [
    {
      title: 'Boarding at dusk',
      body: [
        '<p>The <i>Widow’s Grin</i> drifts with no lights. Her crew is <b>below the waterline</b>, waiting.</p>',
        '<br><blockquote><p>A bell tolls under the hull, and every gull falls silent.</p></blockquote>',
        '<br><h2>With each toll</h2>',
        '<ol><li>The lanterns go out.</li><li>The dead climb aboard.</li><li>The ship goes down.</li></ol>',
      ].join(''),
    },
    {
      title: 'Articles of the crew',
      body: '<p>Equal shares for all. Nobody whistles. Nobody touches the bell.</p>',
    },
  ],
};

/** Dates the entries some days apart, the first one today. */
export const addSampleJournal = defineCommand({
  topics: saveJournalEntry.topics,
  async execute(context, campaign: Campaign): Promise<void> {
    for (const [index, content] of SAMPLE_ENTRIES[campaign.system].entries()) {
      const draft = { ...content, id: createId(context.random), campaignId: campaign.id };
      await saveJournalEntry.execute(
        { ...context, now: context.now - index * ENTRY_INTERVAL_MS },
        draft,
      );
    }
  },
});
