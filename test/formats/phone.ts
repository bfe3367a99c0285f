import { onTestFinished } from 'vitest';
import { openScanner } from '../../app/src/features/scans/drafts/scanner';
import { memoryDevice } from '../../app/test/memory-device';
import { memoryDisk } from '../../app/test/memory-disk';

const byId = (rows) => [...rows.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
const listed = ({ project, ...tables }) => ({
  project,
  ...Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, byId(rows)])),
});

/** The app's engine and scanner on a disk in memory. It starts offline. */
export async function startPhone(server, clock, disk = memoryDisk()) {
  async function fetch(url, { method, headers, body }) {
    const reply = await server.http.inject({ url, method, headers, payload: body });
    return { status: reply.statusCode, text: async () => reply.body };
  }
  const device = Object.assign(memoryDevice({ url: server.settings.publicUrl, fetch, clock }), { disk });
  device.online.set(false);
  const engine = await device.start();
  onTestFinished(() => engine.close());

  const phone = { device, engine, scanner: null, drafts: [] };
  engine.whileSignedIn((workspace) => {
    const app = { services: engine, ports: device.platform().ports };
    phone.scanner = openScanner(app, workspace, (drafts) => (phone.drafts = drafts));
    return phone.scanner.close;
  });

  /** What the screens would show. */
  function shown() {
    const { user, account, inbox, pending, attention, projects } = engine.state.getState();
    const views = projects.map(({ books, totals }) => ({ books: listed(books), totals }));
    return { user, account, inbox, pending, attention, projects: views, drafts: phone.drafts };
  }

  /** Lets the phone and the server's jobs work for a few seconds, and answers with what is then shown. */
  async function works() {
    await clock.pass(3000);
    await engine.workspace().syncNow();
    await server.workers.drain();
    return shown();
  }

  return Object.assign(phone, { shown, works });
}
