import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export class Metrics {
  readonly registry = new Registry();
  private readonly registers = [this.registry];

  readonly requestSeconds = new Histogram({
    name: 'dalmasil_request_seconds',
    help: 'Time to answer a request, or to start its stream',
    labelNames: ['route'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2],
    registers: this.registers,
  });

  readonly replies = new Counter({
    name: 'dalmasil_replies_total',
    help: 'Replies that ended, as done or by their failure',
    labelNames: ['outcome'],
    registers: this.registers,
  });

  readonly firstWordSeconds = new Histogram({
    name: 'dalmasil_first_word_seconds',
    help: "Time from calling the model to a reply's first word",
    buckets: [0.25, 0.5, 1, 2, 5, 10, 30],
    registers: this.registers,
  });

  readonly refundedRights = new Counter({
    name: 'dalmasil_refunded_rights_total',
    help: 'Rights given back for failed replies',
    registers: this.registers,
  });

  readonly modelTokens = new Counter({
    name: 'dalmasil_model_tokens_total',
    help: 'Tokens, as the model server reports them',
    labelNames: ['kind'],
    registers: this.registers,
  });

  readonly openStreams = new Gauge({
    name: 'dalmasil_open_streams',
    help: 'Event streams that are open now',
    registers: this.registers,
  });
}
