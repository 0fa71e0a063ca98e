import { buildApp } from './app';
import type { Context } from './context';
import { startLeadListener } from './intake/listener';
import { startJobs } from './jobs/runner';
import { GENERAL_JOBS, IMPORT_JOBS } from './jobs/tasks';

interface Part {
  close(): PromiseLike<unknown>;
}

/** Serves requests, takes lead mail and runs jobs. `close` lets them finish, then closes the context. */
export async function startServer(context: Context) {
  const parts: (Part | undefined)[] = [];
  const close = async () => {
    await Promise.all(parts.map(part => part?.close()));
    await context.close();
  };
  try {
    const app = buildApp(context);
    parts.push(app);
    parts.push(await startJobs(context, GENERAL_JOBS));
    parts.push(await startJobs(context, IMPORT_JOBS));
    parts.push(await startLeadListener(context));
    const { HOST: host, PORT: port } = context.settings;
    return { url: await app.listen({ host, port }), app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
