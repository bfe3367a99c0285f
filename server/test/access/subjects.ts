// What the access table's requests are about. Each makes its rows anew, and answers with a request.
import { uploadReceipt } from '@set-defteri/domain/receipts';
import { orderReport, uploadTemplate } from '@set-defteri/domain/reports';
import { uploadScan } from '@set-defteri/domain/scans';
import { newId } from '@set-defteri/domain/test/production';
import { newPhoto } from '../drive-production';
import { FIVE_LINE_FORM } from '../reporting';

const calls = ({ call, projectId }, endpoint, request) =>
  call(endpoint, { ...request, params: { projectId, ...request.params } });

export const MONEY_ROWS = {
  expense: ({ member }) => member.spends(100),
  advance: ({ owner, member }) => owner.gives(member, 100),
  closing: ({ owner, member }) => owner.closes(member, { cashPaidOut: 100 }),
};

export const pulling = (makeRow) => async (people) => {
  const { id } = await makeRow(people);
  return {
    body: { deviceTime: 0, commands: [], cursors: {}, inboxCursor: null },
    shows: ({ pages }) => JSON.stringify(pages.filter(({ projectId }) => projectId === people.projectId)).includes(id),
  };
};

export const moving = (makeAdvance, state) => async (people) => ({
  params: { id: (await makeAdvance(people)).id },
  body: { state },
});

export async function photo() {
  const { photo: body, receipt } = await newPhoto();
  return { params: { hash: receipt.hash }, body };
}

export async function awaitedReceipt({ member }) {
  const { params, body } = await photo();
  const expense = await member.spends(100, { receipt: { ...params, mediaType: 'image/jpeg' } });
  return { params: { ...params, expenseId: expense.id }, body };
}

async function sent(member, endpoint, request) {
  await calls(member, endpoint, request);
  return { params: request.params };
}

export const storedReceipt = (as) => async (people) => ({
  ...(await sent(people.member, uploadReceipt, await awaitedReceipt(people))),
  query: { as },
});

export const scan = async ({ member }) => sent(member, uploadScan, await photo());

export const scannedReceipt = async (people) => sent(people.member, uploadScan, await awaitedReceipt(people));

export async function scanResult(people) {
  const { hash } = (await scan(people)).params;
  return { body: { hashes: [hash] }, shows: ({ results }) => hash in results };
}

export const FORM = { query: { name: 'Masraf formu' }, body: FIVE_LINE_FORM };

export const template =
  (requestFor?) =>
  async ({ owner }) => {
    const { id, mapping } = (await calls(owner, uploadTemplate, FORM)).body;
    return { params: { templateId: id }, ...requestFor?.(mapping) };
  };

export async function order(people) {
  await storedReceipt('original')(people);
  return { body: { orderId: newId(), projectId: people.projectId } };
}

export async function report(people) {
  const { id } = (await people.owner.call(orderReport, await order(people))).body;
  await people.server.workers.drain();
  return { params: { reportId: id } };
}
