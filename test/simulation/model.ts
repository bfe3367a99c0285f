import assert from 'node:assert/strict';

// The judge's memory of a run. It shares no code with the product: it knows what people entered, and sees raw rows.

const DELETED = 'deleted';
const ENTRIES = ['expense.save', 'advance.request', 'advance.give', 'advance.handOver'];

const markOfRow = (row) => (row.deleted ? DELETED : (row.note ?? row.reason));

/** An entry is one version of one row. Null for an intent that enters nothing, such as an approval. */
function entryOf({ type, expenseId, advanceId, fields, reason }) {
  const isDeletion = type.endsWith('.delete');
  if (!isDeletion && !ENTRIES.includes(type)) return null;
  return { rowId: expenseId ?? advanceId, mark: isDeletion ? DELETED : (fields?.note ?? reason) };
}

const keyOf = (entry) => (entry ? `${entry.rowId} ${entry.mark}` : '');

/** All of an approved expense but what the server and a closing may move on. */
const frozenPart = (row) => ({ ...row, position: 0, receipt_state: '', closing_id: '' });

export function createModel() {
  const entries = new Map();
  const discardedPhotos = new Set();
  let rows = new Map();
  let pastRevisions = new Set();
  let [moment, marks] = [0, 0];

  const byId = ({ expenses, advances }) => new Map([...expenses, ...advances].map((row) => [row.id, row]));

  function recordOf(entry) {
    if (!entries.has(keyOf(entry))) entries.set(keyOf(entry), { ...entry, tries: new Set(), arrivedAt: 0 });
    return entries.get(keyOf(entry));
  }

  function sawChange(before, row, commands) {
    if (!before || markOfRow(before) !== markOfRow(row)) {
      const record = entries.get(keyOf({ rowId: row.id, mark: markOfRow(row) }));
      assert(record, `Nobody entered ${row.id} ${markOfRow(row)}`);
      record.arrivedAt = ++moment;
    }
    if (row.revision !== before?.revision) {
      assert(!pastRevisions.has(row.revision), `A command ran twice on ${row.id}`);
      pastRevisions.add(row.revision);
    }
    const reopens = commands.some(({ intent }) => intent.type === 'expense.reopen' && intent.expenseId === row.id);
    if (before?.status === 'approved' && !reopens)
      assert.deepEqual(frozenPart(row), frozenPart(before), `The approved expense ${row.id} changed`);
  }

  const model = {
    wasRestored: false,
    newMark: () => `entry ${++marks}`,
    describe: (intent) => keyOf(entryOf(intent)) || JSON.stringify(intent),

    /** `saved` comes to yes, no or perhaps. It never comes where the app dies first, which is perhaps too. */
    tried(intent, saved) {
      if (!entryOf(intent)) return;
      const [record, triedAt] = [recordOf(entryOf(intent)), ++moment];
      record.tries.add(triedAt);
      void saved.then((answer) => {
        if (answer === 'yes') Object.assign(record, { savedAt: triedAt, discarded: false });
        if (answer === 'no') record.tries.delete(triedAt);
      });
    },

    discarded(intent, outcome) {
      if (!entryOf(intent)) return;
      const record = Object.assign(recordOf(entryOf(intent)), { discarded: true });
      discardedPhotos.add(intent.fields?.receipt?.hash);
      void outcome.then(({ ok }) => (record.discarded = ok));
    },

    sawRequest(commands, tables) {
      const before = rows;
      rows = byId(tables);
      for (const id of before.keys()) assert(rows.has(id), `${id} left the server`);
      for (const row of rows.values()) sawChange(before.get(row.id), row, commands);
      // Deleting a row that a restore has already taken away changes nothing, and has arrived all the same.
      for (const entry of commands.map(({ intent }) => entryOf(intent)))
        if (entry?.mark === DELETED && !rows.has(entry.rowId)) recordOf(entry).arrivedAt = ++moment;
    },

    sawRestore(tables) {
      model.wasRestored = true;
      rows = byId(tables);
      pastRevisions = new Set(tables.expenses.map(({ revision }) => revision));
    },

    /** `waiting` is every device's Needs attention. */
    checkNothingIsLost(waiting) {
      const offered = new Set(waiting.map(({ command }) => keyOf(entryOf(command.intent))));
      const isOnServer = ({ rowId, mark }) => mark === (rows.has(rowId) ? markOfRow(rows.get(rowId)) : DELETED);
      const replaces = (later, record) =>
        later.rowId === record.rowId &&
        (Math.max(...later.tries) > record.savedAt || (record.arrivedAt > 0 && later.arrivedAt > record.arrivedAt));

      const all = [...entries.values()];
      const safe = new Set(
        all.filter((record) => isOnServer(record) || offered.has(keyOf(record)) || record.discarded),
      );
      for (const later of safe) for (const record of all) if (replaces(later, record)) safe.add(record);
      const lost = all.filter((record) => record.savedAt && !safe.has(record));
      assert(lost.length === 0, `Saved, and neither on the server nor in Needs attention: ${lost.map(keyOf).join()}`);
    },

    /** `hashesOf` gives those of the bytes that the file store holds for an expense. */
    checkPhotos(waiting, hashesOf) {
      const held = new Set([...discardedPhotos, ...waiting.map(({ command }) => command.intent.fields?.receipt?.hash)]);
      for (const { id, receipt, receipt_state, deleted } of rows.values()) {
        if (!receipt || deleted) continue;
        const isSafe = receipt_state === 'awaited' ? held.has(receipt.hash) : hashesOf(id).includes(receipt.hash);
        assert(isSafe, `The photo of ${id} is ${receipt_state}, and nobody has it`);
      }
    },

    checkNoFalseAlarm(waiting) {
      const alarm = waiting.find(({ problem }) => problem === 'already_exists' || problem === 'server_restored');
      assert(model.wasRestored || !alarm, `An entry that arrived needs attention: ${JSON.stringify(alarm)}`);
    },
  };
  return model;
}
