// Runs before the tests, so that a missing database is one line and not a hundred failures.
import { createDatabase } from './database';

async function main() {
  try {
    const database = await createDatabase();
    await database.drop();
  } catch (error) {
    const cause = error.message || error.code;
    console.error(`No PostgreSQL answers the tests (${cause}): start one, or set DATABASE_URL.`);
    process.exit(1);
  }
}

void main();
