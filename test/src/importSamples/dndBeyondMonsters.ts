interface MonsterPage {
  name: string;
  typeLine: string;
  /** Each row of labelled values above the ability scores. */
  attributeRows: Record<string, string>[];
  scoresHtml: string;
  tidbits: Record<string, string>;
  paragraphsByHeading: Record<string, string[]>;
}

function renderMonsterPage(rootClass: string, page: MonsterPage): string {
  const renderPart = (part: string, html: string): string =>
    `<div class="${rootClass}__${part}">\n${html}\n</div>`;
  const renderRow = (part: string, row: Record<string, string>): string =>
    renderPart(
      part,
      Object.entries(row)
        .map(
          ([label, value]) =>
            `<span class="${rootClass}__${part}-label">${label}</span><span class="${rootClass}__${part}-data">${value}</span>`,
        )
        .join('\n'),
    );
  const renderSection = ([heading, paragraphs]: [string, string[]]): string =>
    renderPart('description-block-heading', heading) +
    renderPart('description-block-content', paragraphs.map((html) => `<p>${html}</p>`).join('\n'));

  return [
    `<div class="${rootClass}">`,
    renderPart('name', `<a class="${rootClass}__name-link" href="#">${page.name}</a>`),
    renderPart('meta', page.typeLine),
    ...page.attributeRows.map((row) => renderRow('attribute', row)),
    page.scoresHtml,
    ...Object.entries(page.tidbits).map(([label, value]) =>
      renderRow('tidbit', { [label]: value }),
    ),
    ...Object.entries(page.paragraphsByHeading).map(renderSection),
    '</div>',
  ].join('\n');
}

export const DND_BEYOND_MONSTER_HTML_2014 = renderMonsterPage('mon-stat-block', {
  name: 'Reed Stalker',
  typeLine: 'Large Monstrosity (Shapechanger), Neutral Evil',
  attributeRows: [
    { 'Armor Class': '14 (natural armor)' },
    { 'Hit Points': '52 (7d10 + 14)' },
    { Speed: '30 ft., swim 40 ft.' },
  ],
  scoresHtml: Object.entries({
    STR: '17 (+3)',
    DEX: '14 (+2)',
    CON: '15 (+2)',
    INT: '6 (−2)',
    WIS: '12 (+1)',
    CHA: '7 (−2)',
  })
    .map(
      ([name, score]) =>
        `<div class="ability-block__heading">${name}</div><div class="ability-block__data">${score}</div>`,
    )
    .join('\n'),
  tidbits: {
    'Saving Throws': 'DEX +4',
    Skills: '<a href="#">Stealth</a> +6',
    Senses: '<a href="#">Darkvision</a> 60 ft., Passive Perception 11',
    Languages: '--',
    Challenge: '3 (700 XP)',
    'Proficiency Bonus': '+2',
  },
  paragraphsByHeading: {
    Traits: [
      '<em><strong>Still as Reeds.</strong></em> The stalker looks like a bed of reeds.',
      'Wind doesn&rsquo;t move it.',
    ],
    Actions: [
      '<em><strong>Beak. (True Form Only).</strong> Melee Weapon Attack:</em> <span data-rolltype="to hit">+5</span> to hit, reach 10 ft., one target. <em>Hit:</em> 12 <span data-rolltype="damage">(2d8 + 3)</span> piercing damage.',
      '<strong><em>Marsh Calls</em></strong>. The stalker makes one of these calls.',
      '<strong>Lure.</strong> One listener walks into the water.<br><strong>Boom.</strong> Every torch goes out.',
    ],
  },
});

export const DND_BEYOND_MONSTER_HTML_2024 = renderMonsterPage('mon-stat-block-2024', {
  name: 'Lantern Widow',
  typeLine: 'Medium or Small Undead, Lawful Evil',
  attributeRows: [
    { AC: '15', Initiative: '+6 (16)' },
    { HP: '78 (12d8 + 24)' },
    { Speed: '30 ft.' },
  ],
  scoresHtml: `<table><tr><th></th><th></th><th>Mod</th><th>Save</th></tr>${[
    'STR 8 −1 −1',
    'DEX 16 +3 +3',
    'CON 14 +2 +2',
    'INT 12 +1 +1',
    'WIS 15 +2 +5',
    'CHA 18 +4 +7',
  ]
    .map((row) => `<tr><td>${row.replaceAll(' ', '</td><td>')}</td></tr>`)
    .join('')}</table>`,
  tidbits: {
    Immunities: 'Necrotic, Poison; Charmed',
    Senses: 'Darkvision 60 ft.; Passive Perception 12',
    Languages: 'Common',
    CR: '6 (XP 2,300, or 2,900 in lair; PB +3)',
  },
  paragraphsByHeading: {
    Actions: [
      '<em><strong>Cold Flame.</strong> Ranged Attack Roll:</em> +7, range 60 ft. <em>Hit:</em> 14 (3d6 + 4) Cold damage.',
      '<strong><em>Spellcasting.</em></strong> The widow casts one of these spells:',
      '<strong>At Will:</strong> Light',
    ],
    'Legendary Actions': [
      'Legendary Action Uses: 2 (3 in Lair).',
      '<em><strong>Gutter.</strong></em> The lantern dims.',
    ],
  },
});
