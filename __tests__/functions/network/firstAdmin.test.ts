import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {makeFirstAdmin} from '../../../functions/src/operator/makeFirstAdmin';
import {givenAdmin, givenMember} from '../../support/people';
import {server, stored} from '../../support/server';

/** The test's environment points the command at the test's emulators. */
function runCommand(...args) {
  return promisify(execFile)(
    'npm',
    ['run', '--silent', '--no-update-notifier', 'first-admin', '--', ...args],
    {env: process.env},
  );
}

test('the command makes an admin of someone who has signed up', async () => {
  const owner = await givenMember({club: null, email: 'owner@spotwell.test'});

  const {stdout} = await runCommand(TEST_PROJECT_ID, 'Owner@Spotwell.test');

  expect(stdout).toContain('Lena Martin is now the admin');
  expect((await stored('users', owner.id)).role).toBe('admin');
  expect((await server.auth.getUser(owner.id)).customClaims).toEqual({
    role: 'admin',
  });
});

test('without an e-mail, the command fails and says how to use it', async () => {
  await expect(runCommand(TEST_PROJECT_ID)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage: npm run first-admin'),
  });
});

test('an e-mail without an account is refused', async () => {
  await expect(
    makeFirstAdmin(server, 'nobody@spotwell.test'),
  ).rejects.toMatchObject({code: 'not-found'});
});

test('a network that has an admin is refused', async () => {
  const [member] = await Promise.all([givenMember(), givenAdmin()]);

  await expect(makeFirstAdmin(server, member.email)).rejects.toMatchObject({
    code: 'conflict',
  });
});

test('a second run sets the claim that the first did not reach', async () => {
  const owner = await givenMember();
  await server.db.doc(`users/${owner.id}`).update({role: 'admin'});

  await makeFirstAdmin(server, owner.email);

  expect((await server.auth.getUser(owner.id)).customClaims).toEqual({
    role: 'admin',
  });
});
