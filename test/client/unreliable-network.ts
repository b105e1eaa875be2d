import { setImmediate } from 'node:timers/promises';

export const NETWORKS = ['good', 'loses_requests', 'loses_replies', 'captive_portal'] as const;

/** Stands between a phone and a real server. */
export class UnreliableNetwork {
  kind: (typeof NETWORKS)[number] = 'good';
  /** Of the punches that reached the server, repeats included. */
  readonly arrivedIds: string[] = [];
  private readonly underWay = new Set<Promise<unknown>>();

  readonly fetch = (url: string, request: RequestInit) => {
    const exchange = this.carry(url, request).finally(() => this.underWay.delete(exchange));
    this.underWay.add(exchange);
    return exchange;
  };

  /** Resolves once nothing is under way, so that the clock can jump with no request in the air. */
  async quiet() {
    do {
      await Promise.allSettled(this.underWay);
      await setImmediate();
    } while (this.underWay.size > 0);
  }

  private async carry(url: string, request: RequestInit) {
    const { kind } = this;
    if (kind === 'loses_requests') throw new TypeError('The request was lost');
    if (kind === 'captive_portal') return new Response('<h1>Guest Wi-Fi</h1>');

    const { id } = JSON.parse((request.body as string) ?? '{}');
    if (id) this.arrivedIds.push(id);
    const response = await fetch(url, request);
    const body = await response.text();
    if (kind === 'loses_replies') throw new TypeError('The reply was lost');
    return new Response(body || null, response);
  }
}
