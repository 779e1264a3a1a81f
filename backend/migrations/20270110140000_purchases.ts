import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('purchases', table => {
    table.uuid('id').primary();
    table.uuid('user_id').notNullable().references('users.id').index();
    table.text('store').notNullable();
    table.text('subscription_id').notNullable();
    table.timestamp('expires_at').notNullable();
    table.timestamp('recheck_at');
    table.unique(['store', 'subscription_id']);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('purchases');
}
