import type {Knex} from 'knex';

/** Clients generate the ids inside a ring, so they are unique only together with the ring's id. */
function addRingKey(table: Knex.CreateTableBuilder, ...keyColumns: string[]): void {
  table.uuid('ring_id').notNullable().references('rings.id').onDelete('CASCADE');
  table.primary(['ring_id', ...keyColumns]);
}

function addResultColumns(table: Knex.CreateTableBuilder): void {
  addRingKey(table, 'id');
  table.uuid('id');
  table.integer('ordinal').notNullable();
  table.uuid('author_id').notNullable().references('users.id');
  table.integer('precedence').notNullable();
  table.timestamp('created_at').notNullable();
  table.boolean('superseded').notNullable();
}

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('tournaments', table => {
    table.uuid('id').primary();
    table.text('name').notNullable();
    table.date('date').notNullable();
    table.uuid('created_by').notNullable().references('users.id');
  });
  await knex.schema.createTable('tournament_members', table => {
    table.uuid('user_id').references('users.id');
    table.uuid('tournament_id').references('tournaments.id');
    table.primary(['user_id', 'tournament_id']);
  });
  await knex.schema.createTable('rings', table => {
    table.uuid('id').primary();
    table.uuid('tournament_id').notNullable().references('tournaments.id').index();
    table.uuid('first_ring_id').notNullable();
    table.jsonb('next_rings').notNullable();
    table.text('label').notNullable();
    table.text('event_type').notNullable();
    table.text('format').notNullable();
    table.jsonb('division').notNullable();
    table.smallint('judge_count').notNullable();
    table.text('join_code').notNullable();
    table.text('status').notNullable();
    table.boolean('is_practice').notNullable();
    table.uuid('created_by').notNullable().references('users.id');
    table.timestamp('created_at').notNullable();
    table.timestamp('closed_at');
    // A counter under the row lock, since a sequence would commit out of order.
    table.integer('sequence_number').notNullable();
    // json, not jsonb: the engine compares these by their serialization, so key order must survive.
    table.json('ranking').notNullable();
    table.json('tiebreaks').notNullable();
    table.unique(['join_code'], {predicate: knex.whereRaw("status = 'open'")});
  });
  await knex.schema.createTable('memberships', table => {
    addRingKey(table, 'user_id');
    table.uuid('user_id').references('users.id');
    table.text('role').notNullable();
    table.boolean('has_join_code').notNullable();
    table.timestamp('joined_at').notNullable();
    table.index(['user_id', 'joined_at']);
  });
  await knex.schema.createTable('competitors', table => {
    addRingKey(table, 'id');
    table.uuid('id');
    table.uuid('origin_id').notNullable();
    table.text('name').notNullable();
    table.integer('order').notNullable();
    table.text('status').notNullable();
  });
  await knex.schema.createTable('score_entries', table => {
    addResultColumns(table);
    table.uuid('competitor_id').notNullable();
    table.smallint('round').notNullable();
    table.specificType('group_ids', 'uuid[]').notNullable();
    table.boolean('is_pick').notNullable();
    table.specificType('judge_score_tenths', 'smallint[]').notNullable();
    table.integer('version').notNullable();
  });
  await knex.schema.createTable('bouts', table => {
    addResultColumns(table);
    table.smallint('round_no').notNullable();
    table.uuid('red_id').notNullable();
    table.uuid('blue_id').notNullable();
    table.smallint('red_points').notNullable();
    table.smallint('blue_points').notNullable();
    table.uuid('winner_id').notNullable();
    table.text('decision').notNullable();
    table.boolean('is_third_place').notNullable();
  });
  await knex.schema.createTable('conflicts', table => {
    addRingKey(table, 'id');
    table.text('id');
    table.integer('ordinal').notNullable();
    table.text('kind').notNullable();
    table.uuid('competitor_id').notNullable();
    table.smallint('round').notNullable();
    table.specificType('group_ids', 'uuid[]').notNullable();
    table.specificType('entry_ids', 'uuid[]').notNullable();
    table.text('status').notNullable();
    table.uuid('resolved_by').references('users.id');
    table.jsonb('resolved_value');
  });
  await knex.schema.createTable('placements', table => {
    addRingKey(table, 'competitor_id');
    table.uuid('competitor_id');
    table.smallint('place').notNullable();
    table.integer('total_tenths').notNullable();
  });
  // One row per applied command: the log that sockets replay, and the record of idempotency keys.
  await knex.schema.createTable('ring_commands', table => {
    addRingKey(table, 'last_sequence_number');
    table.integer('last_sequence_number');
    table.uuid('author_id').notNullable().references('users.id');
    table.text('command_id').notNullable();
    table.text('action_hash').notNullable();
    table.json('events').notNullable();
    table.unique(['ring_id', 'author_id', 'command_id']);
  });
}

export async function down(knex: Knex): Promise<void> {
  const tableNames = [
    'ring_commands',
    'placements',
    'conflicts',
    'bouts',
    'score_entries',
    'competitors',
    'memberships',
    'rings',
    'tournament_members',
    'tournaments',
  ];
  for (const tableName of tableNames) {
    await knex.schema.dropTable(tableName);
  }
}
