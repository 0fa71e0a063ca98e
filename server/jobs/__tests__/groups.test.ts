import { randomUUID } from 'node:crypto';
import { intakeOf } from '../../../test/leads/intake';
import { adf } from '../../../test/leads/messages';
import { mailCausedBy } from '../../../test/support/mail';
import { serverForTests } from '../../../test/support/testServer';
import { importJob } from '../../import/job';

const server = serverForTests();

test('a lead alert is sent while five imports are queued', async () => {
  const owner = await server.addMember();
  const intake = await intakeOf(server, owner);
  let finishImports;
  jest
    .spyOn(importJob, 'run')
    .mockReturnValue(new Promise(resolve => (finishImports = resolve)));
  for (let index = 0; index < 5; index++) {
    await importJob.enqueue(server.db, { id: randomUUID(), turn: 1 });
  }

  const alert = await mailCausedBy(server.mailbox, owner.user.email, () =>
    intake.send(adf()),
  ).finally(finishImports);

  expect(alert).toContain('New lead');
});
