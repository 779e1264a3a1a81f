import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('users', table => {
    table.uuid('id').primary();
    // Null after account deletion, which keeps the row as the anonymous author of past entries.
    table.text('email').unique();
    table.text('display_name').notNullable();
    table.timestamp('premium_until');
    table.text('push_token');
    table.boolean('notify_ring_close').notNullable();
    table.boolean('notify_placement').notNullable();
    table.boolean('notify_links').notNullable();
  });
  await knex.schema.createTable('sign_in_codes', table => {
    table.text('email_hash').primary();
    table.text('code_hash');
    table.timestamp('expires_at').notNullable();
    table.integer('failure_count').notNullable();
    table.timestamp('locked_until');
  });
  await knex.schema.createTable('sessions', table => {
    table.text('token_hash').primary();
    table.uuid('user_id').notNullable().references('users.id').index();
    table.timestamp('expires_at').notNullable();
  });
  // The columns that rate-limiter-flexible expects.
  await knex.schema.createTable('rate_limits', table => {
    table.string('key').primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigInteger('expire');
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema
    .dropTable('rate_limits')
    .dropTable('sessions')
    .dropTable('sign_in_codes')
    .dropTable('users');
}
