import { migrateDatabase } from '../src/db/migrate.js';
import { createTestDatabase, dropTestDatabases, getDatabaseUrl } from './databases.js';

/** Migrates one template database. Its clones start with its name and are dropped with it. */
export default async function setUpTemplateDatabase(project) {
  const templateName = await createTestDatabase('drillside_test');
  try {
    await migrateDatabase(getDatabaseUrl(templateName));
  } catch (error) {
    await dropTestDatabases(templateName);
    throw error;
  }
  project.provide('templateName', templateName);
  return () => dropTestDatabases(templateName);
}
