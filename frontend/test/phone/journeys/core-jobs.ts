import { backstage } from '../support/send';
import { find, moveIn, openTab, see, tap, type } from '../support/user';

test('books a slot, and is told when a neighbour was quicker', async () => {
  const { administrator, neighbour, washer } = await moveIn();
  await openTab('Bookings');
  await tap('Next week');
  await tap(/10:00–12:00, Free/);
  await tap('Book');
  await find('button', /10:00–12:00, Yours/);
  const { items } = await backstage('api', administrator, 'get', `/resources/${washer.id}/bookings`);
  expect(items).toHaveLength(1);

  await tap(/12:00–14:00, Free/);
  await backstage('api', neighbour, 'post', '/bookings', {
    resource_id: washer.id,
    starts_at: items[0].ends_at,
  });
  await tap('Book');
  await see('This slot was just taken.');
});

test('reads an invoice and gives it its last approval', async () => {
  const { neighbour, invoice } = await moveIn();
  await backstage('api', neighbour, 'post', `/invoices/${invoice.id}/decisions`, { decision: 'approve' });
  await tap(/Pending invoice/);
  await tap(/Hansen VVS/);
  await see(/^PDF [0-9a-f]{64}$/);
  await tap('Approve');
  await see(/^Approve 4\.500,00\skr\.\?$/);
  await tap('Approve');
  await see('You approved Hansen VVS ApS');
  expect(await backstage('api', neighbour, 'get', `/invoices/${invoice.id}`)).toMatchObject({
    status: 'approved',
  });
});

test('follows a link through sign-in, and signs the file that it shows', async () => {
  const { administrator, document, request } = await moveIn(
    (house) => `resident://p/${house.id}/sign/${house.request.id}`,
  );
  await see(`PDF ${document.sha256}`);
  await see('Same file as was sent');
  await type('Your full name', 'Mette Østergård Hansen');
  await tap('I sign', 'checkbox');
  await tap('Sign');
  await see('You have signed');
  expect(await backstage('api', administrator, 'get', request.path)).toMatchObject({
    status: 'completed',
    signatures: [{ typed_name: 'Mette Østergård Hansen', doc_sha256: document.sha256 }],
  });
});
