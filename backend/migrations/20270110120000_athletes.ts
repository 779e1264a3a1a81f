import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('athletes', table => {
    table.uuid('id').primary();
    table.uuid('owner_id').notNullable().references('users.id').index();
    table.text('name').notNullable();
    table.text('gender').notNullable();
    table.smallint('birth_year').notNullable();
    table.text('rank').notNullable();
    table.timestamp('created_at').notNullable();
  });
  await knex.schema.createTable('athlete_marks', table => {
    table.uuid('ring_id').references('rings.id').onDelete('CASCADE');
    table.uuid('competitor_id');
    table.uuid('user_id').references('users.id').index();
    table.uuid('athlete_id').notNullable().references('athletes.id').onDelete('CASCADE');
    table.primary(['ring_id', 'competitor_id', 'user_id']);
    table.unique(['athlete_id', 'ring_id']);
    // Deferred, not cascading: the transaction that removes a competitor deletes its marks itself,
    // because it must first read them to revoke the access that they granted.
    table
      .foreign(['ring_id', 'competitor_id'])
      .references(['ring_id', 'id'])
      .inTable('competitors')
      .deferrable('deferred');
  });
  await knex.schema.createTable('links', table => {
    table.uuid('id').primary();
    table.text('kind').notNullable();
    table.uuid('athlete_id').references('athletes.id').onDelete('CASCADE').index();
    table.uuid('requester_id').notNullable().references('users.id').index();
    table.text('recipient_email').notNullable().index();
    table.uuid('linked_user_id').references('users.id');
    table.text('relationship').notNullable();
    table.text('status').notNullable();
    table.timestamp('created_at').notNullable();
    table.unique(['linked_user_id', 'athlete_id']);
  });
  await knex.schema.createTable('badges', table => {
    table.uuid('id').primary();
    table.uuid('athlete_id').notNullable().references('athletes.id').onDelete('CASCADE');
    table.text('kind').notNullable();
    table.uuid('ring_id').notNullable().references('rings.id').index();
    table.timestamp('awarded_at').notNullable();
    table.unique(['athlete_id', 'kind']);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema
    .dropTable('badges')
    .dropTable('links')
    .dropTable('athlete_marks')
    .dropTable('athletes');
}
