import type { ServerContext } from '../../../context.js';
import { idSchema } from '../../../lib/schemas.js';
import { deleteAccount } from '../../accounts/delete-account.js';
import { getUserId, reinstateAccount, suspendAccount } from './accounts.js';
import {
  describeItem,
  purgeItem,
  reinstateItem,
  takeDownItem,
  takeDownMessage,
} from './content.js';
import { dismissReport, listOpenReports } from './review.js';

interface Command {
  name: string;
  parameter?: 'report-id' | 'item-id' | 'message-id' | 'account';
  summary: string;
  /** `id` is the validated argument; an account's e-mail address is already resolved to its id. */
  runCommand: (context: ServerContext, id: string) => Promise<object | void>;
}

const COMMANDS: Command[] = [
  {
    name: 'reports',
    summary: 'List the open reports',
    runCommand: ({ database }) => listOpenReports(database),
  },
  {
    name: 'dismiss',
    parameter: 'report-id',
    summary: 'Close a report without action',
    runCommand: ({ database }, id) => dismissReport(database, id),
  },
  {
    name: 'show-item',
    parameter: 'item-id',
    summary: 'Print an item and the URLs of its media',
    runCommand: describeItem,
  },
  {
    name: 'take-down-item',
    parameter: 'item-id',
    summary: 'Hide an item from everyone but its owner',
    runCommand: ({ database }, id) => takeDownItem(database, id),
  },
  {
    name: 'reinstate-item',
    parameter: 'item-id',
    summary: 'Let the owner share the item again',
    runCommand: ({ database }, id) => reinstateItem(database, id),
  },
  {
    name: 'purge-item',
    parameter: 'item-id',
    summary: 'Delete an item and all its copies',
    runCommand: async ({ database }, id) => ({ deletedItemCount: await purgeItem(database, id) }),
  },
  {
    name: 'take-down-message',
    parameter: 'message-id',
    summary: 'Erase a chat message',
    runCommand: ({ database }, id) => takeDownMessage(database, id),
  },
  {
    name: 'suspend',
    parameter: 'account',
    summary: 'Lock an account out and unpublish its items',
    runCommand: ({ database }, id) => suspendAccount(database, id),
  },
  {
    name: 'reinstate-account',
    parameter: 'account',
    summary: 'End a suspension',
    runCommand: ({ database }, id) => reinstateAccount(database, id),
  },
  {
    name: 'delete-account',
    parameter: 'account',
    summary: 'Delete an account, as its user could in the app',
    runCommand: ({ database }, id) => deleteAccount(database, id),
  },
];

const USAGE = [
  'Usage: npm run moderate -- <command>',
  ...COMMANDS.map(
    ({ name, parameter, summary }) =>
      `  ${(parameter ? `${name} <${parameter}>` : name).padEnd(32)}${summary}`,
  ),
  'An <account> is a user id or an e-mail address.',
].join('\n');

async function resolveArgument(
  context: ServerContext,
  { parameter }: Command,
  argument: string,
): Promise<string> {
  if (parameter === undefined) return argument;
  if (parameter === 'account') return getUserId(context.database, argument);
  const result = idSchema.safeParse(argument);
  if (!result.success) throw new Error(`<${parameter}> must be a UUID, got ${argument}`);
  return result.data;
}

/** Returns the text to print. It is JSON, which escapes the control characters in users' text. */
export async function runOperatorCommand(
  context: ServerContext,
  [name, ...commandArguments]: string[],
): Promise<string> {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command || commandArguments.length !== (command.parameter ? 1 : 0)) throw new Error(USAGE);

  const id = await resolveArgument(context, command, commandArguments[0] ?? '');
  const result = await command.runCommand(context, id);
  return result ? JSON.stringify(result, null, 2) : 'Done.';
}
