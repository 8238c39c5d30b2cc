import { ping } from '../repositories/health-repository';
import { read, type Storage } from './deps';

export const checkHealth = async (storage: Storage): Promise<{ status: 'ok' }> => {
  await read(storage, ({ db }) => ping(db));

  return { status: 'ok' };
};
