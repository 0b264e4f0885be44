import pg from 'pg';
import { serialize } from 'pg-protocol';

import { type Run, valueParsers } from './database';
import { asUnavailable } from './errors';

const maxPreparedStatements = 500;

// pg exports its conversion of parameters, but its types leave it out.
const { prepareValue } = (
  pg as unknown as { utils: { prepareValue(value: unknown): string | null } }
).utils;

type Result = Awaited<ReturnType<Run>> & { command: string };

interface Column {
  name: string;
  parse(text: string): unknown;
}

/** What a connection knows of one text. It has columns once PostgreSQL has run it. */
interface Plan {
  name: string;
  columns?: Column[];
}

interface Statement {
  text: string;
  values: (string | null)[];
  plan: Plan;
  columns: Column[];
  rows: unknown[][];
  command: string;
}

const columnOf = ({ name, dataTypeID }: pg.FieldDef): Column => ({
  name,
  parse: valueParsers[dataTypeID] ?? pg.types.getTypeParser(dataTypeID),
});

/**
 * Statements that go to PostgreSQL in one packet and are answered in one. pg's
 * own queries cost both sides a packet and a description of the columns each.
 * After a failure PostgreSQL skips the rest, so they succeed or fail together.
 */
class Exchange implements pg.Submittable {
  readonly statements: Statement[] = [];
  readonly answered: Promise<void>;
  // pg calls the `handle` members, as it does for its cursors and streams.
  handleReadyForQuery!: () => void;
  private fail!: (error: Error) => void;
  private completed = 0;

  constructor() {
    this.answered = new Promise((resolve, reject) => {
      this.handleReadyForQuery = resolve;
      this.fail = reject;
    });
  }

  private get current() {
    return this.statements[this.completed] as Statement;
  }

  submit({ stream }: pg.Connection) {
    const messages = [];
    for (const statement of this.statements) {
      const { text, values, plan } = statement;
      const { name, columns } = plan;
      if (columns) statement.columns = columns;
      else {
        // An earlier try may have failed before or after it was prepared.
        if (name) messages.push(serialize.close({ type: 'S', name }));
        messages.push(serialize.parse({ name, text }));
      }
      messages.push(serialize.bind({ statement: name, values }));
      if (!columns) messages.push(serialize.describe({ type: 'P' }));
      messages.push(serialize.execute());
    }
    messages.push(serialize.sync());
    // A closed connection fails this exchange by its own event.
    if (stream.writable) stream.write(Buffer.concat(messages));
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }) {
    this.current.columns = fields.map(columnOf);
  }

  handleDataRow({ fields }: { fields: unknown[] }) {
    this.current.rows.push(fields);
  }

  handleCommandComplete({ text }: { text: string }) {
    this.current.command = text;
    this.current.plan.columns = this.current.columns;
    this.completed++;
  }

  handleEmptyQuery() {
    this.completed++;
  }

  handleError(error: Error) {
    // Its plan may be closed, or out of date after a migration, so the next use prepares it again.
    const failed = this.statements[this.completed];
    if (failed) failed.plan.columns = undefined;
    this.fail(error);
  }
}

async function resultOf(statement: Statement, { answered }: Exchange) {
  try {
    await answered;
  } catch (error) {
    // The driver's trace ends at the socket, and ours names the caller.
    Error.captureStackTrace(error as Error);
    throw asUnavailable(error);
  }
  const { columns, rows, command } = statement;
  for (const cells of rows) {
    columns.forEach(({ parse }, index) => {
      if (cells[index] !== null) cells[index] = parse(cells[index] as string);
    });
  }
  return { fields: columns, rows, command };
}

export type RunOnConnection = (
  ...statement: Parameters<Run>
) => Promise<Result>;

/**
 * Runs a connection's statements in order; those issued in one tick share an exchange.
 * A value that cannot be sent throws at once, before a commit can follow it.
 */
export function statementRunner(client: pg.ClientBase): RunOnConnection {
  const plans = new Map<string, Plan>();
  let waiting: Exchange | undefined;
  let isBusy = false;

  function planOf(text: string) {
    if (!plans.has(text) && plans.size < maxPreparedStatements) {
      plans.set(text, { name: `s${plans.size}` });
    }
    return plans.get(text);
  }

  function sendWaiting() {
    const exchange = waiting;
    waiting = undefined;
    isBusy = exchange !== undefined;
    if (exchange) client.query(exchange).answered.then(sendSoon, sendSoon);
  }
  const sendSoon = () => process.nextTick(sendWaiting);

  return (text, values, prepare) => {
    const statement: Statement = {
      text,
      values: values.map(value => prepareValue(value)),
      plan: (prepare && planOf(text)) || { name: '' },
      columns: [],
      rows: [],
      command: '',
    };
    waiting ??= new Exchange();
    waiting.statements.push(statement);
    if (!isBusy) sendSoon();
    isBusy = true;
    return resultOf(statement, waiting);
  };
}
