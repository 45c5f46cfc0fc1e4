import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../testing/index.ts';
import { findButton, renderToolkit } from '../testing/renderToolkit.ts';

test('a generated result persists when its generator is reopened', async () => {
  await renderToolkit();
  await pressControl('NPC generator');
  await pressControl(/^Reroll Name/);
  const label = (await findButton(/^Reroll Name/)).props.accessibilityLabel;
  await pressControl('Back');

  await pressControl('NPC generator');

  expect(await screen.findByText(label.replace('Reroll Name: ', ''))).toBeOnTheScreen();
});

test('an added result cannot be added again after its generator is reopened', async () => {
  await renderToolkit();
  await pressControl('NPC generator');
  await pressControl('Add to NPCs');
  await pressControl('Back');

  await pressControl('NPC generator');

  expect(await findButton('Added to NPCs')).toBeDisabled();
});

test('a generated pirate joins the party', async () => {
  await renderToolkit({ system: 'pirateborg' });
  await pressControl('Pirate generator');
  await pressControl('Zealot', 'radio');

  await pressControl('Add to party');
  await findButton('Added to party');
  await pressControl('Back');
  await pressControl('Campaign', 'tab');
  await pressControl(/^Party/, 'tab');

  expect(await screen.findByText(/Zealot/)).toBeOnTheScreen();
});
