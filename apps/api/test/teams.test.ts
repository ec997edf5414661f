import { expect, test } from 'vitest';
import { crew, memberPath, problem, signIn, signUp } from './support/caller';
import { deleteUnit, ids, newUnit, rejected, saveRecord } from './support/items';
import { serve } from './support/servers';

const server = await serve();

test('whoever creates a team is its admin', async () => {
  const sam = await signUp(server);
  expect(await sam.post('/teams', { name: '  ' })).toMatchObject(problem(400, 'invalid', /team name/));
  const { status, body } = await sam.post('/teams', { name: 'North Yard' });
  expect(status).toBe(201);
  expect(body.team).toMatchObject({ name: 'North Yard', inviteCode: expect.stringMatching(/^[A-HJKMNP-Z2-9]{6}$/) });
  expect(body.user).toMatchObject({ teamId: body.team.id, isAdmin: true });
  expect((await sam.pull()).changes).toEqual([
    { entity: 'team', data: body.team },
    { entity: 'member', data: { ...body.user, deletedAt: null } },
  ]);
});

test('an invite code matches in any letter case and with stray spaces, and a join can be repeated', async () => {
  const { team } = await crew(server);
  const kim = await signUp(server);
  expect(await kim.post('/teams/join', { inviteCode: '000000' })).toMatchObject(problem(404, 'unknown-invite-code'));
  for (const inviteCode of [` ${team.inviteCode.toLowerCase().replace(/.../, '$& ')}\n`, team.inviteCode]) {
    const answer = await kim.post('/teams/join', { inviteCode, isAdmin: true });
    expect(answer).toMatchObject({ status: 200, body: { team, user: { teamId: team.id, isAdmin: false } } });
  }
});

test('a member of one team can neither found nor join another', async () => {
  const [{ member }, { team }] = [await crew(server), await crew(server)];
  expect(await member.post('/teams', { name: 'Mine' })).toMatchObject(problem(409, 'already-in-team'));
  expect(await member.post('/teams/join', team)).toMatchObject(problem(409, 'already-in-team'));
});

test('a new invite code ends the old one and reaches the members', async () => {
  const { team, admin, member } = await crew(server);
  const changed = (await admin.post(`/teams/${team.id}/invite-code`)).body.team;
  expect(await member.row(team.id)).toEqual(changed);
  const kim = await signUp(server);
  expect((await kim.post('/teams/join', team)).status).toBe(404);
  expect((await kim.post('/teams/join', changed)).status).toBe(200);
});

test('admin rights hold from the moment they are given until they are taken', async () => {
  const { admin, member } = await crew(server);
  const [first, second] = ids(2);
  await member.save(newUnit(first), newUnit(second));
  expect((await admin.call('PATCH', memberPath(member), { isAdmin: true })).status).toBe(200);
  expect(await admin.row(member.user.id)).toMatchObject({ isAdmin: true });
  await member.save(deleteUnit(first));
  await admin.call('PATCH', memberPath(member), { isAdmin: false });
  expect(await member.push(deleteUnit(second))).toMatchObject([rejected('forbidden')]);
});

test('a team keeps one admin, even when two demote each other at once', async () => {
  const { admin, member } = await crew(server);
  expect(await admin.call('PATCH', memberPath(admin), { isAdmin: false })).toMatchObject(problem(409, 'last-admin'));
  expect(await admin.call('DELETE', memberPath(admin))).toMatchObject(problem(409, 'last-admin'));

  await admin.call('PATCH', memberPath(member), { isAdmin: true });
  await Promise.all([
    admin.call('PATCH', memberPath(member), { isAdmin: false }),
    member.call('PATCH', memberPath(admin), { isAdmin: false }),
  ]);
  expect((await admin.pull()).changes.filter(({ data }) => data.isAdmin)).toHaveLength(1);
});

test('removal ends the sessions and changes the invite code, and the name stays on the records', async () => {
  const { team, admin, member } = await crew(server);
  const [unit, record] = ids(2);
  await member.save(newUnit(unit), saveRecord(record, unit));
  const otherPhone = await signIn(member);

  expect((await admin.call('DELETE', memberPath(member))).status).toBe(204);
  expect(await otherPhone.get('/sync')).toMatchObject(problem(401, 'session-refused'));
  const author = await admin.row((await admin.row(record)).authorId);
  expect(author).toMatchObject({ displayName: 'Sam', deletedAt: expect.any(String) });
  const outside = await signIn(member);
  expect(outside.user.teamId).toBeNull();
  expect((await outside.post('/teams/join', team)).status).toBe(404);
});

test('a removed admin comes back without rights, and their outbox resumes', async () => {
  const { team, admin, member } = await crew(server);
  const [unit, record] = ids(2);
  const outbox = [newUnit(unit), saveRecord(record, unit), saveRecord(record, unit, { title: 'Later' }, 1)];
  await member.save(...outbox.slice(0, 2));
  await admin.call('PATCH', memberPath(member), { isAdmin: true });
  await admin.call('DELETE', memberPath(member));

  const back = await signIn(member);
  await back.post('/teams/join', await admin.row(team.id));
  expect(await admin.row(member.user.id)).toMatchObject({ isAdmin: false, deletedAt: null });
  await back.save(...outbox);
  expect(await admin.row(record)).toMatchObject({ title: 'Later', version: 2 });
});
