import { setImmediate } from 'node:timers/promises';

/**
 * Answers the look-ups of one turn of the event loop with one call of `load`,
 * made after all of them were asked. The busier the server, the more it saves.
 */
export function batched<Row>(
  load: (keys: string[]) => Promise<Map<string, Row>>,
): (key: string) => Promise<Row | undefined> {
  let waiting: string[] = [];
  let rows: Promise<Map<string, Row>>;
  return async key => {
    if (waiting.push(key) === 1) {
      rows = setImmediate().then(() => {
        const keys = waiting;
        waiting = [];
        return load(keys);
      });
    }
    return (await rows).get(key);
  };
}
