import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('clips', table => {
    table.uuid('id').primary();
    // No cascade: deleting a row must also enqueue the deletion of its files.
    table.uuid('athlete_id').notNullable().references('athletes.id').index();
    // Another user can delete the ring, which must not delete the recording.
    table.uuid('ring_id').references('rings.id').onDelete('SET NULL').index();
    table.uuid('owner_id').notNullable().references('users.id').index();
    table.uuid('storage_id').notNullable().unique();
    table.text('content_type').notNullable();
    table.integer('duration_sec').notNullable();
    table.integer('width').notNullable();
    table.integer('height').notNullable();
    table.integer('size_bytes').notNullable();
    table.integer('thumbnail_size_bytes').notNullable();
    table.timestamp('created_at').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('clips');
}
