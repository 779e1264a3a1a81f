import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('notifications', table => {
    table.uuid('id').primary();
    table.text('kind').notNullable();
    table.uuid('user_id').references('users.id').index();
    table.uuid('ring_id').references('rings.id').onDelete('CASCADE').index();
    table.uuid('athlete_id').references('athletes.id').onDelete('CASCADE');
    table.uuid('link_id').references('links.id').onDelete('CASCADE').index();
    table.timestamp('created_at').notNullable().index();
    table.boolean('is_acknowledged').notNullable();
    table.unique(['athlete_id', 'ring_id', 'user_id']);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('notifications');
}
