/**
 * Applies, in order, the `migrations` that are newer than the database. A migration's `prepare`
 * reads what it needs and resolves to the change, which commits together with its `version`.
 * After a kill, `prepare` runs again, so any transaction of its own must be repeatable.
 */
export const migrateDatabase = async ({ database, storage }, migrations) => {
  const storedVersion = database.getSchemaVersion();
  const latestVersion = migrations.at(-1).version;
  if (storedVersion > latestVersion)
    throw new Error(`stored schemaVersion=${storedVersion}, expected at most ${latestVersion}`);

  for (const { version, prepare } of migrations) {
    if (version <= storedVersion) continue;
    const change = await prepare({ database, storage });
    await database.runTransaction((transaction) => {
      change(transaction);
      transaction.setSchemaVersion(version);
    });
  }
};
