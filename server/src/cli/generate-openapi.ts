import { buildApp } from '../app.ts'
import { createPool } from '../database/pool.ts'
import { parseConfig } from '../config.ts'
import { systemClock } from '../clock.ts'
import { writeFile } from 'node:fs/promises'

// The pool connects lazily, and no route runs here.
const config = parseConfig({ DATABASE_URL: 'postgres://' })
const app = await buildApp({
    config,
    clock: systemClock,
    pool: createPool(config.databaseUrl),
})
await app.ready()
await writeFile(
    new URL('../../openapi.json', import.meta.url),
    `${JSON.stringify(app.swagger(), null, 2)}\n`,
)
