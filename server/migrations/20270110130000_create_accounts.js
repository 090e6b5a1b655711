const PREFERENCES = [
  'notifyByPush',
  'notifyByEmail',
  'remindEntry',
  'remindWithdrawal',
  'remindCustom',
  'remindCancellation',
  'remindFinal',
];

export async function up(knex) {
  await knex.schema.createTable('users', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.text('email').notNullable().unique();
    table.text('displayName').notNullable();
    table.boolean('hasAiConsent').notNullable().defaultTo(false);
    PREFERENCES.forEach((column) => table.boolean(column).notNullable().defaultTo(true));
    table.timestamp('createdAt').notNullable().defaultTo(knex.fn.now());
    table.check('email = lower(email)');
  });

  await knex.schema.createTable('families', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('ownerUserId').notNullable().unique().references('users.id').onDelete('CASCADE');
    table.text('timezone').notNullable();
    table.text('currency').notNullable();
    table.timestamp('subscriptionExpiresAt');
    table.text('subscriptionReceipt');
    table.text('subscriptionTransactionId').unique();
    table.timestamp('subscriptionVerifyAt').index();
    table.text('mealFilterVersion').notNullable().defaultTo('');
    table.bigint('revision').notNullable().defaultTo(0);
    table.bigint('accountRevision').notNullable().defaultTo(0);
    table.check("currency ~ '^[A-Z]{3}$'");
  });

  await knex.schema.createTable('memberships', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('familyId').notNullable().index().references('families.id').onDelete('CASCADE');
    table.uuid('userId').notNullable().unique().references('users.id').onDelete('CASCADE');
    table.enu('role', ['owner', 'member']).notNullable();
    table.timestamp('createdAt').notNullable().defaultTo(knex.fn.now());
  });

  await knex.schema.createTable('sessions', (table) => {
    table.uuid('id').primary().defaultTo(knex.fn.uuid());
    table.uuid('userId').notNullable().index().references('users.id').onDelete('CASCADE');
    table.text('tokenHash').notNullable().unique();
    table.text('pushToken').index(undefined, { indexType: 'hash' });
    table.timestamp('expiresAt').notNullable();
  });

  await knex.schema.createTable('signInCodes', (table) => {
    table.text('emailHash').primary();
    table.text('codeHash').notNullable();
    table.integer('attemptCount').notNullable();
    table.timestamp('expiresAt').notNullable().index();
  });

  // rate-limiter-flexible requires these columns in this order.
  await knex.schema.createTable('rateLimits', (table) => {
    table.string('key').primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigint('expire');
  });
}

export async function down(knex) {
  await knex.raw('DROP TABLE rate_limits, sign_in_codes, sessions, memberships, families, users');
}
