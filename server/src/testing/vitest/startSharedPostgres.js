import {startPostgres} from '../services.ts';

export const setup = async project => {
  const postgres = await startPostgres({durable: false});
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
};
