import type { JWSTransactionDecodedPayload as Transaction } from '@apple/app-store-server-library';
import { receiveAppleNotification } from '@set-defteri/domain/purchases';
import type { FastifyInstance } from 'fastify';
import { html } from '../../../src/core/html';
import { sendDevPage } from '../../pages/page';
import type { TestStore } from './test-store';

export * from './test-store';

/** The test store's till, which the app's dev entry buys from, and a page that refunds. */
export const testStoreRoutes = (store: TestStore) => async (http: FastifyInstance) => {
  const sold = new Map<string | undefined, Transaction>();
  http.addContentTypeParser('application/x-www-form-urlencoded', async () => null);

  http.post<{ Body: { productId: string; accountToken: string } }>('/purchases', async ({ body }) => {
    const transaction = store.sell(body.productId, body.accountToken);
    sold.set(transaction.transactionId, transaction);
    return { proof: await store.sign(transaction) };
  });

  http.get('/', (_, reply) => {
    const lines = [...sold.values()].map(
      ({ transactionId = '', productId = '', appAccountToken = '' }) =>
        html`<li>
          ${productId} for ${appAccountToken}
          <button formaction="${http.prefix}/refunds/${transactionId}">Refund</button>
        </li>`,
    );
    const content = html`<p>The packs bought since the server started. No money moves.</p>
      <form method="post">
        <ul>
          ${lines}
        </ul>
      </form>`;
    return sendDevPage(reply, 'Test store', content);
  });

  http.post<{ Params: { id: string } }>('/refunds/:id', async ({ params }, reply) => {
    const transaction = sold.get(params.id);
    if (!transaction) return reply.callNotFound();
    const url = receiveAppleNotification.path.replace(':environment', 'production');
    await http.inject({ method: 'POST', url, payload: await store.notify('REFUND', transaction) });
    sold.delete(params.id);
    return reply.redirect(`${http.prefix}/`, 303);
  });
};
