import { Email } from '@set-defteri/domain/text';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Database } from '../../src/core/database';
import { html } from '../../src/core/html';
import { addCredits, creditBalance } from '../../src/features/credits';
import { sendDevPage } from './page';

const SHOWN = 50;
const MAX_GIFT = 1_000_000;
const Gift = z.object({ email: Email, credits: z.coerce.number().int().min(1).max(MAX_GIFT) });

export function creditPages(http: FastifyInstance, db: Database): void {
  async function show(reply: FastifyReply, message: string) {
    const users = await db.selectFrom('users').selectAll().orderBy('createdAt', 'desc').limit(SHOWN).execute();
    const balances = await Promise.all(users.map(({ id }) => creditBalance(db, id)));
    const rows = users.map(
      ({ name, email }, row) =>
        html`<tr>
          <td>${name} <small>${email}</small></td>
          <td class="figure">${String(balances[row])}</td>
        </tr>`,
    );
    const content = html`<p>${message}</p>
      <form method="post">
        <label>Account <input name="email" type="email" list="accounts" size="28" required /></label>
        <datalist id="accounts">${users.map(({ email }) => html`<option>${email}</option>`)}</datalist>
        <label
          >Credits <input name="credits" type="number" value="20" min="1" max="${String(MAX_GIFT)}" required
        /></label>
        <button>Grant</button>
      </form>
      <table>
        <tr>
          <th>Newest accounts</th>
          <th class="figure">Balance</th>
        </tr>
        ${rows}
      </table>`;
    return sendDevPage(reply, 'Credits', content);
  }

  http.get('/dev/credits', (_, reply) => show(reply, 'A report costs one credit, and a new account has none.'));

  http.post('/dev/credits', async ({ body }, reply) => {
    const gift = Gift.safeParse(body).data;
    if (!gift) return show(reply.code(400), `Give an e-mail address and a whole number from 1 to ${MAX_GIFT}.`);
    const user = await db.selectFrom('users').select('id').where('email', '=', gift.email).executeTakeFirst();
    if (!user) return show(reply.code(404), 'No account has that address.');
    await addCredits(db, {
      userId: user.id,
      change: gift.credits,
      reason: 'gift',
      subjectId: null,
      createdAt: Date.now(),
    });
    return reply.redirect('/dev/credits', 303);
  });
}
