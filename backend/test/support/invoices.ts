import { makePdf } from './samples';

export const APPROVE = { decision: 'approve' };
export const REJECT = { decision: 'reject', reason: 'The work was never done.' };

const NAMES = ['Mette Holm', 'Jonas Berg', 'Ole Vik', 'Åse Lund', 'Yusuf Demir'];

export const decide = (person, invoice, decision = APPROVE, headers?) =>
  person.post(`/invoices/${invoice.id}/decisions`, decision, headers);

export const withdraw = (person, invoice, reason = 'Wrong amount') =>
  person.post(`/invoices/${invoice.id}/withdraw`, { reason });

/** A building with a board of `seats`, and shorthands for its invoices. */
export async function withBoard(house, seats = 3) {
  const board = [];
  for (const name of NAMES.slice(0, seats)) board.push(await house.add('board', undefined, { name }));
  const { administrator, path } = house;

  /** A valid body for entering an invoice, with a file of its own unless one is given. */
  const draft = async ({ bytes, ...values } = {}, person = administrator) => ({
    supplier: 'Hansen VVS ApS',
    amount_ore: 450_000,
    due_date: '2027-01-20',
    file_path: values.file_path ?? (await person.ok.upload(bytes ?? (await makePdf()))).file_path,
    ...values,
  });

  return {
    ...house,
    board,
    draft,
    enter: async (values?, person = administrator) =>
      person.ok.post(`${path}/invoices`, await draft(values, person)),
    read: (invoice, person = administrator) => person.ok.get(`/invoices/${invoice.id}`),
    list: (query = {}, person = administrator) =>
      person.ok.get(`${path}/invoices?${new URLSearchParams(query)}`),
  };
}
