import { pushAnswerSchema } from '@fleetlog/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { crew, joinTeam } from './support/caller';
import { comment, deleteRecord, deleteUnit, editUnit, ids, newUnit, rejected, saveRecord } from './support/items';
import { serve } from './support/servers';

const server = await serve();
const [unit, record, unknown] = ids(3);
let team, admin, member;
beforeEach(async () => {
  ({ team, admin, member } = await crew(server));
  await member.save(newUnit(unit), saveRecord(record, unit));
});

const retitle = (title, version) => saveRecord(record, unit, { title }, version);

test('one bad item never blocks the others', async () => {
  const items = [null, newUnit(undefined, { name: '' }), { ...comment(record), op: 'delete' }, retitle('Good', 1)];
  const { status, body } = await member.post('/sync/push', { items });
  expect(status).toBe(200);
  expect(pushAnswerSchema.parse(body).results).toMatchObject([
    rejected('invalid'),
    { id: items[1].id, ...rejected('invalid'), detail: 'payload.name: Enter a name.' },
    rejected('invalid'),
    { id: items[3].id, status: 'applied', version: 2 },
  ]);
});

test('team, author, status and version come from the server, never from a payload', async () => {
  const forged = { id: unknown, teamId: unknown, deletedAt: '2020-01-01T00:00:00Z', version: 9 };
  await member.save(
    editUnit(unit, { ...forged, createdBy: admin.user.id, mergedInto: unknown }),
    saveRecord(record, unit, { ...forged, authorId: admin.user.id, status: 'submitted' }, 1),
  );
  const kept = { teamId: team.id, deletedAt: null };
  expect(await admin.row(unit)).toMatchObject({ ...kept, createdBy: member.user.id, mergedInto: null });
  expect(await admin.row(record)).toMatchObject({ ...kept, authorId: member.user.id, status: 'draft', version: 2 });
});

test('edits to different fields of a unit both survive', async () => {
  await Promise.all([member.save(editUnit(unit, { make: 'Volvo' })), admin.save(editUnit(unit, { model: 'L90' }))]);
  expect(await admin.row(unit)).toMatchObject({ name: 'Loader 7', make: 'Volvo', model: 'L90' });
});

test("any version but the server's conflicts, and the answer carries the server's copy", async () => {
  await admin.save(retitle('First', 1));
  const changes = [{ entity: 'installation', data: await admin.row(record) }];
  const { status, body } = await member.post('/sync/push', { items: [0, 1, 3].map((from) => retitle('Second', from)) });
  expect(status).toBe(409);
  expect(body.results).toMatchObject(Array(3).fill({ status: 'conflict', code: 'stale-version', version: 2, changes }));
  expect((await admin.row(record)).title).toBe('First');
});

test('text in any script comes back as it was sent', async () => {
  const description = ' <script>"\'\\ \u202eمرحبا\r\n装载机 🚜 \ud83d \u0007 ';
  await member.save(saveRecord(record, unit, { description }, 1));
  expect((await admin.row(record)).description).toBe(description);
});

describe('an item sent again', () => {
  test('changes nothing and gets the version that it produced then', async () => {
    const edit = retitle('Second', 1);
    expect(await member.push(edit, edit, retitle('Third', 2))).toMatchObject([2, 2, 3].map((version) => ({ version })));
    const { cursor } = await member.pull();
    expect(await member.push(edit)).toEqual([{ id: edit.id, status: 'applied', version: 2 }]);
    expect((await member.pull(cursor)).changes).toEqual([]);
  });

  test('while it is still in flight is applied once', async () => {
    const edit = retitle('Second', 1);
    await Promise.all([1, 2, 3].map(() => member.save(edit)));
    expect((await admin.row(record)).version).toBe(2);
  });

  test("after a conflict gets the same status and version, with today's copy", async () => {
    const early = retitle('Too early', 2);
    await member.push(early);
    await admin.save(retitle('Today', 1));
    expect(await member.push(early)).toMatchObject([
      { status: 'conflict', code: 'stale-version', version: 1, changes: [{ data: { title: 'Today', version: 2 } }] },
    ]);
  });

  test('after a rejection is judged afresh', async () => {
    const move = saveRecord(record, unknown, {}, 1);
    expect(await member.push(move)).toMatchObject([rejected('missing')]);
    await member.save(newUnit(unknown), move);
    expect((await admin.row(record)).equipmentId).toBe(unknown);
  });

  test('by another team is a new item', async () => {
    const creation = newUnit(unknown);
    const other = await crew(server);
    await member.save(creation);
    await other.member.save(creation);
    expect((await other.admin.row(unknown)).teamId).toBe(other.team.id);
  });
});

test("a draft is its author's and the admins' to change, and anyone's to comment on", async () => {
  const colleague = await joinTeam(server, team);
  const remark = comment(record, { critical: true, authorId: admin.user.id });
  const results = await colleague.push(retitle('Mine', 1), deleteRecord(record), remark);
  expect(results).toMatchObject([rejected('forbidden'), rejected('forbidden'), { status: 'applied' }]);
  expect(await member.row(remark.entityId)).toMatchObject({ critical: true, authorId: colleague.user.id });
  await member.save(deleteRecord(record));
  expect((await admin.row(record)).deletedAt).toEqual(expect.any(String));
});

test('a comment has 1 to 2,000 characters and a record, and never changes', async () => {
  const first = comment(record, { body: '🚜'.repeat(2000) });
  await member.save(first);
  const results = await admin.push(
    comment(record, { body: 'Rewritten' }, first.entityId),
    comment(record, { body: 'x'.repeat(2001) }),
    comment(record, { body: ' ' }),
    comment(unknown),
  );
  expect(results).toMatchObject(['invalid', 'invalid', 'invalid', 'missing'].map(rejected));
});

test('only an admin deletes a unit; its records go with it, and deletion wins over late work', async () => {
  expect(await member.push(deleteUnit(unit))).toMatchObject([rejected('forbidden')]);
  const { cursor } = await member.pull();
  await admin.save(deleteUnit(unit));
  const late = [editUnit(unit, { name: 'Late' }), retitle('Late', 1), saveRecord(unknown, unit), comment(record)];
  expect(await member.push(...late)).toMatchObject(Array(4).fill(rejected('deleted')));
  expect((await member.pull(cursor)).changes).toMatchObject(
    [unit, record].map((id) => ({ data: { id, deletedAt: expect.any(String) } })),
  );
});

test('a unit with thousands of records is deleted whole', async () => {
  for (let batch = 0; batch < 8; batch++) await member.save(...ids(500).map((id) => saveRecord(id, unit)));
  await admin.save(deleteUnit(unit));
  expect((await admin.pull()).changes.filter(({ data }) => data.deletedAt)).toHaveLength(4002);
});
