import type { FastifyInstance } from 'fastify';
import { html } from '../../../src/core/html';
import { sendDevPage } from '../../pages/page';
import type { Holdings, Item } from './holdings';

type ById = { Params: { id: string } };

/** Shows the folders, and has buttons for what can go wrong with a real Drive. */
export function servePages(http: FastifyInstance, holdings: Holdings): void {
  const { state } = holdings;
  const at = (kind: string, id: string) => `${http.prefix}/${kind}/${encodeURIComponent(id)}`;
  const links = (kind: string, items: Item[]) =>
    html`<ul>
      ${items.map(({ id, name }) => html`<li><a href="${at(kind, id)}">${name}</a></li>`)}
    </ul>`;

  function accountSection(account: string) {
    const folders = holdings.itemsIn().filter((item) => item.account === account && !item.trashed);
    const quotaLabel = state.fullAccounts.includes(account) ? 'Make room' : 'Fill up';
    return html`<h2>${account}</h2>
      ${links('folders', folders)}
      <form method="post">
        <button formaction="${at('quota', account)}">${quotaLabel}</button>
        <button formaction="${at('revocation', account)}">Revoke access</button>
      </form>`;
  }

  http.get('/', (_, reply) => {
    const accounts = new Set([...Object.values(state.grants), ...holdings.itemsIn().map(({ account }) => account)]);
    const hint = html`<p>Connect Google Drive in the app's Settings, then save an expense with a receipt.</p>`;
    return sendDevPage(reply, 'Local Drive', html`${hint}${[...accounts].map(accountSection)}`);
  });

  http.get<ById>('/folders/:id', ({ params: { id } }, reply) => {
    const folder = state.items[id];
    if (!folder) return reply.callNotFound();
    const trash = html`<form method="post" action="${at('trash', id)}"><button>Move to trash</button></form>`;
    return sendDevPage(reply, folder.name, html`${links('files', holdings.itemsIn(id))}${trash}`);
  });

  http.get<ById>('/files/:id', ({ params: { id } }, reply) => {
    const file = state.items[id];
    return file ? reply.type(file.mimeType).send(holdings.contentOf(id)) : reply.callNotFound();
  });

  const button = (kind: string, press: (id: string) => void) =>
    http.post<ById>(`/${kind}/:id`, ({ params }, reply) => {
      press(params.id);
      return reply.redirect(`${http.prefix}/`, 303);
    });
  button('quota', (account) => holdings.setFull(account, !state.fullAccounts.includes(account)));
  button('revocation', (account) => holdings.revoke(account));
  button('trash', (id) => state.items[id] && holdings.put({ ...state.items[id], trashed: true }));
}
