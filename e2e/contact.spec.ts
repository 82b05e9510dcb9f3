import { makePhoto } from '../backend/test/support/samples';
import { attach } from './support/files';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

test('a resident writes with a photo, and the caretaker replies and closes', async ({ server, open }) => {
  const house = await server.building();
  const caretaker = await house.add('caretaker', undefined, { name: 'Bent Madsen' });
  const sara = await open(await house.add('resident', '1A', { name: 'Sara Lund' }), `/p/${house.id}/contact`);
  await expect(text(sara, 'Bent Madsen')).toBeVisible();
  await button(sara, 'Write to the caretaker').click();
  await field(sara, 'Subject').fill('Dripping tap');
  await field(sara, 'Message').fill('In the kitchen.');
  await attach(sara, button(sara, 'Add photo'), { name: 'tap.jpg', buffer: await makePhoto().toBuffer() });
  await button(sara, 'Send').click();
  await expect(text(sara, 'Choose one of the options.')).toBeVisible();
  await text(sara, /^Repair$/).click();
  await button(sara, 'Send').click();
  await expect(text(sara, /^Open$/)).toBeVisible();

  const bent = await open(caretaker, `/p/${house.id}/contact`, { viewport: DESKTOP });
  await button(bent, /Dripping tap.*Sara Lund · 1A/).click();
  await expect(bent.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 80);
  await field(bent, 'Your reply').fill('I will come tomorrow.');
  await button(bent, 'Send reply').click();
  await expect(button(bent, /Dripping tap.*Answered/)).toBeVisible();
  await expect(field(bent, 'Your reply')).toHaveValue('');

  await sara.reload();
  await expect(text(sara, 'I will come tomorrow.')).toBeVisible();
  await expect(button(sara, 'Close request')).toHaveCount(0);
  await field(sara, 'Your reply').fill('Thank you.');

  await button(bent, 'Close request').click();
  await button(bent.getByRole('dialog'), 'Close request').click();
  await expect(text(bent, 'The inbox is empty')).toBeVisible();
  await bent.getByRole('tab', { name: 'Closed' }).click();
  await expect(button(bent, /Dripping tap.*Closed/)).toBeVisible();

  await button(sara, 'Send reply').click();
  await expect(text(sara, 'This request is closed, so it takes no more replies.')).toBeVisible();
  await expect(field(sara, 'Your reply')).toHaveValue('Thank you.');
});
