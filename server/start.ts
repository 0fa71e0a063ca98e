import { buildApp } from './app';
import type { Context } from './context';
import { startJobs } from './jobs/runner';

/** Serves requests and runs jobs. `close` lets both finish, then closes the context. */
export async function startServer(context: Context) {
  const app = buildApp(context);
  const jobs = await startJobs(context);
  const close = async () => {
    await Promise.all([app.close(), jobs.stop()]);
    await context.close();
  };
  try {
    const { HOST: host, PORT: port } = context.settings;
    return { url: await app.listen({ host, port }), app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
