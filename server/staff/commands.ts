import { text as readText } from 'node:stream/consumers';
import { Command } from 'commander';
import { z } from 'zod';
import { ROLE_NAMES, roleSchema } from '@lotlight/domain/access';
import {
  newPasswordSchema,
  newUserSchema,
  type NewUser,
} from '@lotlight/domain/account';
import { parseOrRefuse, Refusal } from '@lotlight/domain/errors';
import { emailSchema, idSchema, text } from '@lotlight/domain/fields';
import { adminAction } from '../admin/action';
import { eraseAccount } from '../auth/eraseAccount';
import { setPasswordAsOperator } from '../auth/recovery';
import { addUser, findUser } from '../auth/users';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { sendInvitation } from './invitations';
import { grantMembership, revokeMembership } from './memberships';

async function readPasswordFromStdin() {
  const input = (await readText(process.stdin)).replace(/\r?\n$/, '');
  const { password } = parseOrRefuse(
    z.object({ password: newPasswordSchema }),
    { password: input },
  );
  return password;
}

async function getUserByEmail(db: Db, email: string) {
  const user = await findUser(db, email);
  if (!user) {
    throw new Refusal('not_found', `No user has the email ${email}`);
  }
  return user;
}

const addWithPassword = async ({ db }: Context, person: NewUser) =>
  addUser(db, { ...person, password: await readPasswordFromStdin() });

// If the mail fails no user is left behind, so the command can be run again.
const addByInvitation = (context: Context, person: NewUser) =>
  context.db.transaction().execute(async trx => {
    const user = await addUser(trx, person);
    await sendInvitation({ ...context, db: trx }, user);
    return user;
  });

export const addUserCommand = new Command('add')
  .description('Add a user; without a password, mail them an invitation')
  .requiredOption('--email <address>', 'what they sign in with')
  .requiredOption('--name <name>', 'what colleagues see')
  .option('--password-stdin', 'read their password from standard input')
  .action(
    adminAction(async (context, command) => {
      const { passwordStdin, ...options } = command.opts();
      const add = passwordStdin ? addWithPassword : addByInvitation;
      const { id, email } = await add(
        context,
        parseOrRefuse(newUserSchema, options),
      );
      return {
        json: { id },
        text: `${passwordStdin ? 'Added' : 'Invited'} ${email} with id ${id}`,
      };
    }),
  );

const emailOptionSchema = z.object({ email: emailSchema });

export const setPasswordCommand = new Command('set-password')
  .description("Set a user's password, and sign them out everywhere")
  .requiredOption('--email <address>', "the user's email")
  .requiredOption('--password-stdin', 'read the password from standard input')
  .action(
    adminAction(async ({ db }, command) => {
      const { email } = parseOrRefuse(emailOptionSchema, command.opts());
      const { id } = await getUserByEmail(db, email);
      await setPasswordAsOperator(db, email, await readPasswordFromStdin());
      return { json: { id }, text: `Set the password of ${email}` };
    }),
  );

export const eraseUserCommand = new Command('erase')
  .description('Erase the account of a user who has no dealership left')
  .requiredOption('--email <address>', "the user's email")
  .action(
    adminAction(async ({ db }, command) => {
      const { email } = parseOrRefuse(emailOptionSchema, command.opts());
      const { id } = await getUserByEmail(db, email);
      await eraseAccount(db, id);
      return { json: { id }, text: `Erased the account of ${email}` };
    }),
  );

const memberCommand = (name: string) =>
  new Command(name)
    .requiredOption('--email <address>', "the user's email")
    .requiredOption('--dealership <id>', "the dealership's id");

async function readMember(db: Db, command: Command) {
  const { email, dealership } = parseOrRefuse(
    z.object({ email: emailSchema, dealership: idSchema }),
    command.opts(),
  );
  const user = await getUserByEmail(db, email);
  return { user, operator: { dealershipId: dealership, userId: null } };
}

export const grantCommand = memberCommand('grant')
  .description('Give a user a role at a dealership, or change it')
  .requiredOption('--role <role>', 'owner, manager or sales')
  .action(
    adminAction(async ({ db }, command) => {
      const role = parseOrRefuse(
        text().toLowerCase().pipe(roleSchema),
        command.opts().role,
      );
      const { user, operator } = await readMember(db, command);
      await grantMembership(db, operator, user, role);
      return {
        json: { userId: user.id, dealershipId: operator.dealershipId, role },
        text: `${user.email} now has the role ${ROLE_NAMES[role]}`,
      };
    }),
  );

export const revokeCommand = memberCommand('revoke')
  .description("End a user's access to a dealership")
  .action(
    adminAction(async ({ db }, command) => {
      const { user, operator } = await readMember(db, command);
      await revokeMembership(db, operator, user.id);
      return {
        json: { userId: user.id, dealershipId: operator.dealershipId },
        text: `${user.email} no longer has access`,
      };
    }),
  );
