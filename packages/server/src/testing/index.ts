export { createClient, type TestClient } from './client';
export type { Fault, InjectedFault } from './faults';
export { freePort } from './ports';
export { createDatabase, postgresProgram, startPostgres } from './postgres';
export { type ServerProcess, startServerProcess } from './serverProcess';
export {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';
