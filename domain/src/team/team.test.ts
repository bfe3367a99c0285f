import { expect, test } from 'vitest';
import { fateWithout } from '.';
import { newId, production } from '../../test/production';
import { isInCrew } from '../books';
import { lira } from '../money';

const inviting = (email, membershipId = newId()) => ({ type: 'invitation.send', membershipId, email });
const answering = ({ id }, accepted = true) => ({ type: 'invitation.answer', membershipId: id, accepted });
const about = (type, { id }, rest) => ({ type, membershipId: id, ...rest });

test('ISIK@example.com and then isik@example.com is a duplicate, and so is a member', () => {
  const { owner, member } = production();
  owner.does(inviting('ISIK@example.com'));
  expect(owner.tries(inviting('isik@example.com')).refusal).toBe('already_invited');
  expect(owner.tries(inviting(member.actor.email)).refusal).toBe('already_a_member');
});

test('an unproved address can neither accept nor decline, and nobody can once it is withdrawn', () => {
  const { owner, person } = production();
  const guest = person('Ayse');
  const invitation = owner.does(inviting(guest.actor.email));
  guest.actor.emailProved = false;
  for (const accepted of [true, false])
    expect(guest.tries(answering(invitation, accepted)).refusal).toBe('email_unproved');

  guest.actor.emailProved = true;
  owner.does(about('invitation.withdraw', invitation));
  expect(guest.tries(answering(invitation)).refusal).toBe('not_a_member');
});

test('crew added by name stay in the crew through a declined invitation, and keep their money when they join', () => {
  const { owner, person } = production();
  const driver = person('Hasan');
  owner.does(about('crew.add', driver, { name: 'Şoför' }));
  owner.gives(driver, lira(500));
  owner.does(inviting(driver.actor.email, driver.id));
  expect(isInCrew(driver.does(answering(driver, false)))).toBe(true);

  owner.does(inviting(driver.actor.email, driver.id));
  expect(driver.does(answering(driver))).toMatchObject({ name: 'Hasan', userId: driver.actor.id });
  expect(driver.statement().advanceBalance).toBe(lira(500));
});

test("an address that was put on a driver in error never takes over the driver's money", () => {
  const { owner, person } = production();
  const [driver, guest] = [owner.does({ type: 'crew.add', membershipId: newId(), name: 'Şoför' }), person('Ayse')];
  owner.gives(driver, lira(500));
  guest.does(answering(owner.does(inviting(guest.actor.email, driver.id)), false));
  expect(owner.tries(inviting(guest.actor.email, guest.id)).refusal).toBe('address_on_another');

  expect(owner.does(about('invitation.withdraw', driver))).toEqual(driver);
  expect(guest.does(answering(owner.does(inviting(guest.actor.email, guest.id)))).id).toBe(guest.id);
  expect(guest.statement().advanceBalance).toBe(0);
});

test('someone who never answered, and was then added by name, can be invited onto that membership', () => {
  const { owner, member, books } = production();
  const unanswered = owner.does(about('invitation.withdraw', owner.does(inviting('hasan@example.com'))));
  const driver = owner.does({ type: 'crew.add', membershipId: newId(), name: 'Hasan' });
  owner.does(about('crew.remove', member));
  expect(owner.tries(inviting(member.actor.email, driver.id)).refusal).toBe('address_on_another');

  expect(owner.does(inviting('hasan@example.com', driver.id))).toMatchObject({ id: driver.id, status: 'invited' });
  expect(books.memberships.get(unanswered.id)).toMatchObject({ email: null, status: 'removed' });
});

test('a removed owner comes back as a member, onto the same membership, which is never handed to another address', () => {
  const { owner, member } = production();
  owner.does(about('crew.setRole', member, { role: 'owner' }));
  owner.does(about('crew.remove', member));
  expect(owner.tries(inviting('other@example.com', member.id)).refusal).toBe('wrong_state');
  expect(owner.does(inviting(member.actor.email))).toMatchObject({ id: member.id, role: 'member', status: 'invited' });
});

test('a project always keeps an owner, who has an account', () => {
  const { owner, member } = production();
  const driver = owner.does({ type: 'crew.add', membershipId: newId(), name: 'Şoför' });
  expect(owner.tries(about('crew.setRole', driver, { role: 'owner' })).refusal).toBe('wrong_state');
  expect(owner.tries(about('crew.setRole', owner, { role: 'member' })).refusal).toBe('last_owner');
  expect(owner.tries(about('crew.remove', owner)).refusal).toBe('last_owner');

  owner.does(about('crew.setRole', member, { role: 'owner' }));
  expect(owner.does(about('crew.remove', owner)).status).toBe('removed');
});

test("without its only owner's account, a project needs another owner, or goes where nobody could be one", () => {
  const { owner, member, books } = production();
  owner.does({ type: 'crew.add', membershipId: newId(), name: 'Şoför' });
  expect([owner, member].map(({ actor }) => fateWithout(books, actor.id))).toEqual(['needs_owner', 'kept']);
  owner.does(about('crew.remove', member));
  expect([owner, member].map(({ actor }) => fateWithout(books, actor.id))).toEqual(['deleted', 'kept']);
});
