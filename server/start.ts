import { buildApp } from './app';
import type { Context } from './context';
import { startLeadListener } from './intake/listener';
import { startJobs } from './jobs/runner';

/** Serves requests, takes lead mail and runs jobs. `close` lets them finish, then closes the context. */
export async function startServer(context: Context) {
  const app = buildApp(context);
  const jobs = await startJobs(context);
  let listener: Awaited<ReturnType<typeof startLeadListener>>;
  const close = async () => {
    await Promise.all([app.close(), jobs.stop(), listener?.close()]);
    await context.close();
  };
  try {
    listener = await startLeadListener(context);
    const { HOST: host, PORT: port } = context.settings;
    return { url: await app.listen({ host, port }), app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
