import { expect, test } from 'vitest';
import { worksOffline } from '.';
import { COMMAND_TYPES, PERMISSIONS } from '../../test/permissions';
import { production } from '../../test/production';

function cast() {
  const { owner, member, join, person } = production();
  const [teammate, removed, invited, stranger] = [join('Ayse'), join('Can'), person('Deniz'), person('Mert')];
  owner.does({ type: 'crew.remove', membershipId: removed.id });
  owner.does({ type: 'invitation.send', membershipId: invited.id, email: invited.actor.email });
  return { owner, member, teammate, invited, removed, stranger };
}

test.each(COMMAND_TYPES)('%s is accepted from those who may, and from nobody else', async (type) => {
  const [allowed, setUp] = PERMISSIONS[type];
  const accepted = [];
  for (const role of Object.keys(cast())) {
    const people = cast();
    if (people[role].tries({ type, ...(await setUp(people)) }).ok) accepted.push(role);
  }
  expect(accepted.join(' ')).toBe(allowed);
});

test('only expenses and advance requests wait for a connection', () => {
  const queued = COMMAND_TYPES.filter((type) => worksOffline({ type }));
  expect(queued).toEqual(['expense.save', 'expense.delete', 'advance.request', 'advance.delete']);
});
