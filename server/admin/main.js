import { program } from 'commander';
import { Problem } from '../../domain/Problem.js';
import { loadAddresses } from './loadAddresses.js';
import {
  createOrganisation,
  listOrganisations,
  setOrganisationStatus,
} from './organisations.js';

const statusAction = status => async id => {
  console.log(`${await setOrganisationStatus(id, status)} is ${status}.`);
};

program
  .name('npm run admin --')
  .description('Operator commands for the Firebase project in GCLOUD_PROJECT')
  .hook('preAction', () => {
    if (!process.env.GCLOUD_PROJECT) {
      program.error('Set GCLOUD_PROJECT to the id of the Firebase project.');
    }
  });

program
  .command('create-organisation')
  .description('create an organisation with its first lead')
  .requiredOption('--name <name>')
  .requiredOption('--lead-email <address>')
  .requiredOption('--lead-name <name>')
  .action(async options => {
    const { id, leadEmail, passwordLink } = await createOrganisation(options);
    console.log(`Created organisation ${id}`);
    console.log(`Send ${leadEmail} this link to set a password:`);
    console.log(passwordLink);
  });

program
  .command('list-organisations')
  .description('print the id, status and name of each')
  .action(async () => {
    for (const { id, status, name } of await listOrganisations()) {
      console.log(`${id}  ${status.padEnd(9)}  ${name}`);
    }
  });

program
  .command('suspend-organisation <id>')
  .description('shut its people out, and keep its data')
  .action(statusAction('suspended'));

program
  .command('activate-organisation <id>')
  .description('let its people work again')
  .action(statusAction('active'));

program
  .command('load-addresses <file>')
  .description('add a CSV with the OpenAddresses columns to the address index')
  .action(file => loadAddresses(file, console.log));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof Problem)) {
    throw error;
  }
  console.error(error.message);
  // Not `exit`: a failed transaction still has to give its locks back.
  process.exitCode = 1;
}
