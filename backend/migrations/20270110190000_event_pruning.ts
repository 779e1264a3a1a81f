import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.alterTable('ring_commands', table => {
    // Null once pruned. The row stays as the record of its idempotency key.
    table.setNullable('events');
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
    table.index('created_at', undefined, {predicate: knex.whereNotNull('events')});
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex('ring_commands').whereNull('events').delete();
  await knex.schema.alterTable('ring_commands', table => {
    table.dropColumn('created_at');
    table.dropNullable('events');
  });
}
