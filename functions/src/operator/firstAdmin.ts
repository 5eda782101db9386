/** The operator's command. It is not deployed. */
import {applicationDefault, initializeApp} from 'firebase-admin/app';
import {fullName} from '../../../src/domain/account/user';
import {Refusal} from '../../../src/domain/refusal';
import {createContext} from '../core/context';
import {makeFirstAdmin} from './makeFirstAdmin';

const USAGE = 'Usage: npm run first-admin -- <project id> <e-mail>';

const CREDENTIALS_HINT = `Check the project id, and sign in as an owner of that project:
  gcloud auth application-default login
  gcloud auth application-default set-quota-project <project id>`;

async function run([projectId, email]: string[]): Promise<void> {
  if (!projectId || !email) {
    throw new Refusal('invalid', USAGE);
  }
  const app = initializeApp({projectId, credential: applicationDefault()});
  const admin = await makeFirstAdmin(createContext(app), email);
  console.log(
    `${fullName(admin)} is now the admin of ${projectId}. Their app shows it without a new sign-in.`,
  );
}

run(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  if (!(error instanceof Refusal)) {
    console.error(CREDENTIALS_HINT);
  }
  process.exit(1);
});
