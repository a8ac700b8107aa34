import { describe, expect, it, onTestFinished } from 'vitest'
import { createTemporaryDatabase } from '../dev/database-admin.ts'
import { migrateDatabase } from '../src/database/migrate.ts'
import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'

describe('migrateDatabase', () => {
    it('applies each migration once when several servers start together', async () => {
        const database = await createTemporaryDatabase(randomUUID().slice(0, 8))
        onTestFinished(database.drop)
        const fileNames = await readdir(
            new URL('../migrations', import.meta.url),
        )

        const results = await Promise.all(
            Array.from({ length: 4 }, () => migrateDatabase(database.url)),
        )

        expect(results.flat().map(name => `${name}.sql`)).toEqual(fileNames)
    })
})
