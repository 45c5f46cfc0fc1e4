import { createStatblockHandout } from '@tableside/core/bestiary';
import { packMonsterTable } from '@tableside/core/content';
import { GAME_SYSTEM_IDS } from '@tableside/core/gameSystems';
import { showHandout, turnHandoutPage } from '@tableside/core/handouts';
import { createEntryHandout, findPackEntry, listPackEntries } from '@tableside/core/toolkit';
import { runCleanups } from '@tableside/test';
import { hostTable } from '../support/hostedTable.ts';
import { expect, joinAsDisplay, test, VIEWPORTS } from '../support/index.ts';

/** Only the longest documents of each kind are checked. HANDOUT_COUNT=1000 checks all of them. */
const CHECKED_DOCUMENT_COUNT = Number(process.env.HANDOUT_COUNT ?? 15);

const UNUSUAL_DOCUMENTS = [
  { title: 'W'.repeat(200), html: `<p>${'W'.repeat(2000)}</p>` },
  { title: 'Other scripts', html: `<p>${'Широкий щит 龍の巣 🐉 '.repeat(150)}</p>` },
  {
    title: 'Long list',
    html: `<ol>${'<li>One more step along the plank, and then another</li>'.repeat(120)}</ol>`,
  },
  {
    title: 'Wide table',
    html: `<table>${`<tr>${'<td>Quartermaster</td>'.repeat(15)}</tr>`.repeat(6)}`,
  },
  {
    title: 'Long cell',
    html: `<table><tr><th>d4<th>Result<tr><td>1<td>${'A long result. '.repeat(300)}`,
  },
  {
    title: 'Long quote',
    html: `<h1>${'Warning '.repeat(30)}</h1><blockquote>${'Turn back. '.repeat(400)}`,
  },
];

test.use({ viewport: VIEWPORTS.tv720 });
test.afterEach(() => runCleanups());

/** Runs in the display. Returns null until the page is shown, and then the text that does not fit. */
function findUnreadableText({ title, pageLabel }) {
  const article = document.querySelector('article');
  if (article?.ariaLabel !== title || !article.textContent.endsWith(pageLabel)) return null;
  const pageBox = article.getBoundingClientRect();
  if (document.fonts.status !== 'loaded') return null;

  const { paddingBottom, paddingRight } = getComputedStyle(article);
  const maxBottom = Math.min(pageBox.bottom, innerHeight * 0.95) - parseFloat(paddingBottom) + 1;
  const maxRight = Math.min(pageBox.right, innerWidth * 0.95) - parseFloat(paddingRight) / 2;
  const unreadableTexts = [];
  const walker = document.createTreeWalker(article, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const range = document.createRange();
    range.selectNode(node);
    const { bottom, right } = range.getBoundingClientRect();
    const fontSize = parseFloat(getComputedStyle(node.parentElement).fontSize);
    const isOutside = node.data !== pageLabel && (bottom > maxBottom || right > maxRight);
    const isTooSmall = Math.round((fontSize * 1080) / innerHeight) < 28;
    if (isOutside || isTooSmall)
      unreadableTexts.push(`${title} ${pageLabel}: ${node.data.slice(0, 40)}`);
  }
  return unreadableTexts;
}

async function checkEveryPage(page, { core, campaign, invitationUrl }, documents) {
  expect(documents).not.toEqual([]);
  const campaignId = campaign.id;
  const unreadableTexts = [];
  await joinAsDisplay(page, invitationUrl);

  const longestFirst = documents.toSorted((left, right) => right.html.length - left.html.length);
  for (const document of longestFirst.slice(0, CHECKED_DOCUMENT_COUNT)) {
    await core.runCommand(showHandout, { campaignId, handout: { kind: 'document', ...document } });
    const { title, pageCount } = core.host.tableStore.getState().handout;
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
      const pageLabel = pageCount > 1 ? `Page ${pageNumber} of ${pageCount}` : '';
      const result = await page.waitForFunction(findUnreadableText, { title, pageLabel });
      unreadableTexts.push(...(await result.jsonValue()));
      await core.runCommand(turnHandoutPage, { campaignId, step: 1 });
    }
  }
  return unreadableTexts;
}

for (const system of GAME_SYSTEM_IDS) {
  test(`every page of the longest ${system} statblocks is readable at 720p`, async ({ page }) => {
    const table = await hostTable(system);
    const monsters = await table.core.contentPacks[system].select().from(packMonsterTable);

    expect(await checkEveryPage(page, table, monsters.map(createStatblockHandout))).toEqual([]);
  });

  test(`every page of the longest ${system} panels is readable at 720p`, async ({ page }) => {
    const table = await hostTable(system);
    const pack = table.core.contentPacks[system];
    const summaries = await listPackEntries(pack, 'panel');
    const panels = await Promise.all(summaries.map(({ id }) => findPackEntry(pack, id)));

    expect(await checkEveryPage(page, table, panels.map(createEntryHandout))).toEqual([]);
  });
}

test('every page of an unusual document is readable at 720p', async ({ page }) => {
  expect(await checkEveryPage(page, await hostTable('dnd5e'), UNUSUAL_DOCUMENTS)).toEqual([]);
});
