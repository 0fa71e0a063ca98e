import { ERROR_STATUS } from '@lotlight/domain/errors';
import { AxiosError, CanceledError } from 'axios';

/**
 * An axios adapter for one car's photos. `faults` lists, by file, what its next
 * tries meet: "unreachable", "answer lost", "hang" or an error code.
 */
export function createPhotoServer() {
  const server = { paths: [], tries: [], faults: {}, adapter };

  async function upload(config) {
    const key = config.headers['Idempotency-Key'];
    const fault = server.faults[key]?.shift();
    const fail = (response?) =>
      Promise.reject(new AxiosError('Failed', undefined, config, {}, response));
    server.tries.push(key);
    config.onUploadProgress({ progress: 0.4 });
    if (fault === 'hang') {
      await new Promise((_, reject) =>
        config.signal.addEventListener('abort', () =>
          reject(new CanceledError()),
        ),
      );
    }
    if (fault === 'unreachable') {
      await fail();
    }
    if (fault in ERROR_STATUS) {
      await fail({
        status: ERROR_STATUS[fault],
        data: { code: fault, message: fault },
      });
    }
    server.paths = [...new Set([...server.paths, `/${key}`])];
    if (fault === 'answer lost') {
      await fail();
    }
  }

  async function adapter(config) {
    if (config.method === 'post') {
      await upload(config);
    }
    if (config.method === 'put') {
      server.paths = JSON.parse(config.data).photoPaths;
    }
    const addedPath = `/${config.headers['Idempotency-Key']}`;
    return {
      status: 200,
      data: { id: 'car', photoPaths: server.paths, addedPath },
    };
  }

  return server;
}
