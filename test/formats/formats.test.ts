import { signIn } from '@set-defteri/domain/accounts';
import { downloadReportReceipts, listReports } from '@set-defteri/domain/reports';
import AdmZip from 'adm-zip';
import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { memoryClock } from '../../app/test/memory-clock';
import { hashOf } from '../../app/test/memory-disk';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../server/dev/database';
import { hurryJobs } from '../../server/test/hurry-jobs';
import { startTestServer } from '../../server/test/test-server';
import { startPhone } from './phone';
import { recordedVersions, recordingOf } from './recording';
import { PASSWORD, portsOn, SECRET } from './surroundings';

/** Today's server, started on a version's database and files. */
async function restore({ database, files, time }) {
  const templateUrl = scratchDatabaseUrl();
  await createDatabase(templateUrl);
  try {
    const pool = new pg.Pool({ connectionString: templateUrl });
    await pool.query(database).finally(() => pool.end());
    const [clock, stored] = [memoryClock(time), new Map(files)];
    const server = await startTestServer(portsOn(stored, clock), { secret: SECRET, templateUrl });
    return { server, clock, stored, callAs: callerOn(server) };
  } finally {
    await dropDatabase(templateUrl);
  }
}

function callerOn(server) {
  const sessions = {};
  return async (email, endpoint, request) => {
    sessions[email] ??= (await server.call(signIn, { body: { email, password: PASSWORD } })).body;
    return server.call(endpoint, { ...request, sessionToken: sessions[email].sessionToken });
  };
}

// A reply may have gained fields since it was recorded, hence toMatchObject.
describe.each(recordedVersions())('version %s', (version) => {
  const recording = recordingOf(version);
  const { reads, syncs, device } = recording;
  const [{ books }] = device.shown.projects;

  describe('its database and files', async () => {
    const { server, callAs } = await restore(recording);
    const asOwner = async (endpoint, params) =>
      (await callAs(reads[0].email, endpoint, { params: { projectId: books.project.id, ...params } })).body;

    test('give the answers that they gave then', async () => {
      for (const { email, endpoint, request, reply } of reads)
        expect(await callAs(email, endpoint, request), endpoint.path).toMatchObject(reply);
    });

    test('hold jobs that still run, and reports whose receipts are still found', async () => {
      await hurryJobs(server);
      expect(server.monitor.reports).toEqual([]);
      expect(server.mail.mails).toMatchObject([{ to: 'ipek@example.com' }]);
      const reports = await asOwner(listReports);
      expect(reports).toMatchObject([{ state: 'ready' }, { state: 'ready' }]);
      for (const { id: reportId } of reports) {
        const zip = new AdmZip(await asOwner(downloadReportReceipts, { reportId }));
        expect(zip.getEntries().map(({ name }) => name)).toEqual([expect.stringMatching(/Işık Nalbur.*\.jpg$/)]);
      }
    });
  });

  describe('its sync requests', async () => {
    const { callAs } = await restore(recording);

    test('get the same results and rows', async () => {
      // Each commit gets a random stamp, so the cursors of the replay differ from the recorded ones.
      const renamed = {};
      for (const { email, endpoint, request, reply } of syncs) {
        const cursors = Object.entries(request.body.cursors).map(([id, cursor]) => [id, renamed[cursor] ?? cursor]);
        const { body } = await callAs(email, endpoint, {
          body: { ...request.body, cursors: Object.fromEntries(cursors) },
        });
        const { results, projectIds, pages } = reply.body;
        const expected = pages.map((page) => ({ ...page, cursor: expect.any(String) }));
        expect(body).toMatchObject({ results, projectIds, pages: expected });
        for (const [index, { cursor }] of pages.entries()) renamed[cursor] = body.pages[index].cursor;
      }
    });
  });

  describe("its phone's store", async () => {
    const { server, clock, stored } = await restore(recording);

    test('shows what it showed then, and a day later sends its queue, its photo and its scan', async () => {
      const photos = [...device.disk.photos.values()].flatMap((store) => [...store.keys()]);
      expect(photos).toHaveLength(3);
      const phone = await startPhone(server, clock, device.disk);
      await expect.poll(phone.shown).toMatchObject(device.shown);

      clock.skip(86_400_000);
      phone.device.online.set(true);
      const { attention, projects } = device.shown;
      await expect.poll(phone.works).toMatchObject({
        pending: 0,
        attention,
        projects: [{ totals: projects[0].totals }],
        drafts: [{ state: 'ready' }, { state: 'ready' }],
      });

      for (const [table, text] of [
        ['expenses', 'note'],
        ['advances', 'reason'],
      ]) {
        const rows = await server.db.selectFrom(table).select(['id', 'amount', text]).orderBy('id').execute();
        expect(books[table]).toMatchObject(rows);
      }
      expect([...stored.values()].map(hashOf)).toEqual(expect.arrayContaining(photos));
    });
  });
});
