import { SUBJECT_LABELS } from '@lending/core';
import { Command } from 'commander';
import { existingDatabaseFile } from '../../db/folder';
import { listOrganizations } from '../../features/base/organizations/queries';
import { readServerStatus } from '../../features/views/health/status';
import { readEnvironment, withContext } from '../environment';
import { dataOption } from '../options';

const MARKS = { good: 'ok ', unused: ' - ', bad: 'BAD' };

export const doctorCommand = new Command('doctor')
  .description("show what each lender's System screen shows, with the cure for whatever is bad")
  .addOption(dataOption())
  .action(({ data }: { data: string }) => {
    if (!readEnvironment().DATABASE_URL) existingDatabaseFile(data);
    return withContext(data, async (context) => {
      const organizations = await listOrganizations(context.store.db);
      if (organizations.length === 0)
        console.log('There is no organization yet. Open the link that `lending serve` prints.');
      for (const organization of organizations) {
        console.log(organization.name);
        for (const { subject, state, words, cure } of (await readServerStatus(context, organization))
          .findings) {
          console.log(
            `  ${MARKS[state]} ${SUBJECT_LABELS[subject]}: ${words}${cure ? `\n      ${cure}` : ''}`,
          );
          if (state === 'bad') process.exitCode = 1;
        }
      }
    });
  });
