import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  // A cache: a missing or outdated row is rebuilt from its ring by the next request that needs it.
  await knex.schema.createTable('mark_summaries', table => {
    table.uuid('athlete_id');
    table.uuid('ring_id');
    table.integer('sequence_number').notNullable();
    table.specificType('name_keys', 'text[]').notNullable();
    table.json('result');
    table.json('participation').notNullable();
    table.primary(['athlete_id', 'ring_id']);
    table
      .foreign(['athlete_id', 'ring_id'])
      .references(['athlete_id', 'ring_id'])
      .inTable('athlete_marks')
      .onDelete('CASCADE');
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('mark_summaries');
}
