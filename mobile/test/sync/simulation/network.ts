import { Mutex } from 'async-mutex';

import { headerNames } from '@outlet-link/domain';

import { serverErrorsBeforePassing } from '@/outbox/retryPolicy';

export const refusalReason = 'Stocktaking is under way.';
/** A document with this in its note is always refused. */
export const refusedMark = 'to be refused';

const mishaps = [
  'lost request',
  'lost reply',
  'request that arrives late',
  '500',
  '502 after the commit',
  'Wi-Fi login page',
];

/** Lets a request name, in a header, the fault with which the server is to answer it. */
export function armServer({ faults }) {
  const asked = {
    500: { status: 500 },
    422: { status: 422, detail: refusalReason },
    'Wi-Fi login page': { loginPage: 200 },
  };
  for (const [name, fault] of Object.entries(asked)) {
    faults.inject(fault, {
      times: Infinity,
      when: request => request.headers['test-fault'] === name,
    });
  }
}

const lost = () => Promise.reject(new TypeError('Network request failed'));

/** Carries every phone's requests to the real server, one at a time and unreliably. */
export class LossyNetwork {
  calm = false;
  private readonly wire = new Mutex();
  private readonly late = [];
  private readonly serverErrors = new Map<string, number>();

  constructor(
    private readonly chance,
    private readonly count: (fault: string) => void,
    /** Hears of each write that the server takes, repeats too. */
    private readonly onAccepted,
  ) {}

  from(phone: number) {
    return async (url, { signal, ...init }) => {
      const deliver = (fault?: string) => this.deliver(phone, url, init, fault);
      const mishap = this.mishapFor(init);
      if (!mishap) return deliver();
      this.count(mishap);
      switch (mishap) {
        case 'lost request':
          return lost();
        case 'lost reply':
          return deliver().then(lost);
        case 'request that arrives late':
          this.late.push(deliver);
          return lost();
        case '502 after the commit':
          await deliver();
          return new Response('Bad Gateway', { status: 502 });
        default:
          return deliver(mishap);
      }
    };
  }

  /** Delivers the requests that their phones have long given up on. */
  async deliverLate() {
    for (const deliver of this.late.splice(0)) await deliver();
  }

  /** Resolves once nothing is on its way, not even from an app that was killed. */
  quiet() {
    return this.wire.waitForUnlock();
  }

  private mishapFor({ method, headers, body }) {
    if (typeof body === 'string' && body.includes(refusedMark)) return '422';
    if (this.calm || !this.chance.oneIn(3)) return undefined;
    if (method === 'PATCH' && this.chance.oneIn(8)) return '422';
    const mishap = this.chance.oneOf(mishaps);
    const key = headers[headerNames.idempotencyKey];
    if (!key || !mishap.startsWith('5')) return mishap;
    // With more, other documents would rightly overtake this one.
    const errors = (this.serverErrors.get(key) ?? 0) + 1;
    this.serverErrors.set(key, errors);
    return errors < serverErrorsBeforePassing ? mishap : undefined;
  }

  private deliver(phone, url, init, fault = 'none') {
    return this.wire.runExclusive(async () => {
      const headers = { ...init.headers, 'test-fault': fault };
      const response = await fetch(url, { ...init, headers });
      const key = headers[headerNames.idempotencyKey];
      if (
        key &&
        response.ok &&
        fault === 'none' &&
        typeof init.body === 'string'
      ) {
        const reply = await response.clone().json();
        this.onAccepted({ phone, key, body: JSON.parse(init.body), reply });
      }
      return response;
    });
  }
}
