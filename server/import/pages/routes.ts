import multipart from '@fastify/multipart';
import { LIMITS } from '@lotlight/domain/limits';
import { z } from 'zod';
import { BYTE_ORDER_MARK, csvLines, sendCsv } from '../../export/csv';
import { sendError } from '../../http/errors';
import { idParams, type Routes } from '../../http/routes';
import { receiveFile } from '../../http/upload';
import { officePath, sendOfficePage } from '../../office/layout';
import { addNamedPicture } from '../pictures';
import { emptyReport } from '../report';
import {
  continueUpload,
  getUpload,
  getUploadProgress,
  recentUploads,
  startUpload,
  type Step,
  type Upload,
} from '../uploads';
import { correctedChoices } from './choicesForm';
import { startPage } from './start';
import { uploadPage } from './upload';

const config = { access: 'office' } as const;
const FRAME = { tab: 'Import', script: 'import.js' } as const;
/** The page's script calls these, so they answer in JSON. */
const FOR_SCRIPT = { config, errorHandler: sendError };

const stepSchema = z.looseObject({
  turn: z.coerce.number().int().min(1).max(1e6),
});

/** Only what was previewed is imported: a correction leads to a new preview. */
function stepAskedFor(
  { status, outcome, choices }: Upload,
  posted: Record<string, unknown>,
): Step {
  if (status !== 'ready' || !outcome) {
    return { status: 'reading' };
  }
  const corrected = correctedChoices(posted, outcome, choices);
  return corrected || !posted.confirm
    ? { status: 'reading', choices: corrected }
    : { status: 'importing' };
}

export const importPages: Routes = async (app, context) => {
  const { db } = context;
  await app.register(multipart);

  app.get('/import', { config }, async ({ member }, reply) =>
    sendOfficePage(reply, {
      ...FRAME,
      ...startPage(reply, await recentUploads(db, member.dealershipId)),
    }),
  );

  app.post('/import', FOR_SCRIPT, async request => {
    const file = await receiveFile(request, 'file', LIMITS.importBytes);
    const id = await startUpload(db, request.member, file);
    return { path: officePath(request, `/import/${id}`) };
  });

  app.post('/import/pictures', FOR_SCRIPT, async request => {
    const file = await receiveFile(request, 'file', LIMITS.photoBytes);
    return addNamedPicture(context, request.member.dealershipId, file);
  });

  app.get(
    '/import/:id',
    { config, schema: { params: idParams } },
    async ({ member, params }, reply) => {
      const upload = await getUpload(db, member.dealershipId, params.id);
      return sendOfficePage(reply, {
        ...FRAME,
        back: true,
        lead: upload.fileName,
        ...uploadPage(reply, upload),
      });
    },
  );

  app.post(
    '/import/:id',
    { config, schema: { params: idParams, body: stepSchema } },
    async (request, reply) => {
      const {
        member,
        params: { id },
        body,
      } = request;
      const step = stepAskedFor(
        await getUpload(db, member.dealershipId, id),
        body,
      );
      await continueUpload(db, member, { id, turn: body.turn }, step);
      return reply.redirect(officePath(request, `/import/${id}`), 303);
    },
  );

  app.get(
    '/import/:id/progress',
    { ...FOR_SCRIPT, schema: { params: idParams } },
    async ({ member, params }) => {
      const { status, progress } = await getUploadProgress(
        db,
        member.dealershipId,
        params.id,
      );
      return {
        isWorking: status === 'reading' || status === 'importing',
        progress,
      };
    },
  );

  app.get(
    '/import/:id/report.csv',
    { config, schema: { params: idParams } },
    async ({ member, params }, reply) => {
      const { outcome } = await getUpload(db, member.dealershipId, params.id);
      const { skipped, notes } = outcome?.report ?? emptyReport();
      const lines = csvLines([
        ['Row', 'Kind', 'Message'],
        ...skipped.map(({ row, reason }) => [row, 'Skipped', reason]),
        ...notes.map(({ row, note }) => [row, 'Note', note]),
      ]);
      return sendCsv(reply, 'import-report', BYTE_ORDER_MARK + lines);
    },
  );
};
