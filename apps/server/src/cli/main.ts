#!/usr/bin/env node
import { Command } from 'commander';
import { reasonOf } from '../config/operator-error';
import { addBackupCommands } from './backup';
import { addExportCommand } from './export';
import { addImportCommand } from './import';
import { addMailCommands } from './mail';
import { addMemberCommands } from './member';
import { addServeCommand } from './serve';
import { addWorkspaceCommands } from './workspace';

const program = new Command('ticket-desk')
  .description('A self-hosted help desk')
  .showSuggestionAfterError(false);
const commands = [
  addServeCommand,
  addWorkspaceCommands,
  addMemberCommands,
  addMailCommands,
  addImportCommand,
  addExportCommand,
  addBackupCommands,
];
for (const add of commands) add(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${reasonOf(error)}`);
  process.exitCode = 1;
}
