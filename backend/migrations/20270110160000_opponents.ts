import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('opponents', table => {
    table.uuid('id').primary();
    table.uuid('owner_id').notNullable().references('users.id').index();
    table.text('name').notNullable();
    table.specificType('name_keys', 'text[]').notNullable();
  });
  // The competitors that a deleted opponent stood for, which must not be saved again.
  await knex.schema.createTable('opponent_exclusions', table => {
    table.uuid('owner_id').references('users.id');
    table.uuid('ring_id').references('rings.id').onDelete('CASCADE').index();
    table.uuid('competitor_id');
    table.primary(['owner_id', 'ring_id', 'competitor_id']);
  });
  await knex.schema.createTable('notes', table => {
    table.uuid('owner_id').references('users.id');
    table.uuid('id');
    table.uuid('ring_id').notNullable();
    table.uuid('competitor_id').notNullable();
    table.text('text').notNullable();
    table.timestamp('created_at').notNullable();
    table.primary(['owner_id', 'id']);
    table.index(['ring_id', 'competitor_id']);
    table
      .foreign(['ring_id', 'competitor_id'])
      .references(['ring_id', 'id'])
      .inTable('competitors')
      .onDelete('CASCADE');
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('notes').dropTable('opponent_exclusions').dropTable('opponents');
}
