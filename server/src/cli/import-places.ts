import { PLACE_KINDS, type Place } from '../rules/types.ts'
import { createPool } from '../database/pool.ts'
import { findKind } from '../features/import/fields.ts'
import { importPlaces } from '../features/import/import-places.ts'
import { loadConfig } from '../config.ts'
import { parseArgs } from 'node:util'
import { readPlaceList } from '../features/import/place-list.ts'
import { resolve } from 'node:path'
import { runCommand } from './run-command.ts'
import { systemClock } from '../clock.ts'

const USAGE = `Usage: npm run import-places -- <file> [--kind ${PLACE_KINDS.join('|')}] [--dry-run]`

const formatKindCounts = (places: Place[]): string =>
    PLACE_KINDS.map(
        kind => `${kind} ${places.filter(place => place.kind === kind).length}`,
    ).join(', ')

const printProgress = (processedCount: number, totalCount: number): void => {
    const terminator =
        process.stderr.isTTY && processedCount < totalCount ? '\r' : '\n'
    process.stderr.write(
        `Processed ${processedCount} of ${totalCount} places${terminator}`,
    )
}

await runCommand(async () => {
    const { values, positionals } = parseArgs({
        options: { kind: { type: 'string' }, 'dry-run': { type: 'boolean' } },
        allowPositionals: true,
    })
    const defaultKind = findKind(values.kind ?? '')
    if (positionals.length !== 1 || (values.kind && !defaultKind)) {
        throw new Error(USAGE)
    }
    // npm runs scripts in server/ and sets INIT_CWD to the caller's directory.
    const path = resolve(process.env.INIT_CWD ?? '', positionals[0]!)
    const { places, skippedRows } = await readPlaceList(path, defaultKind)
    for (const { location, reason } of skippedRows) {
        console.log(`Skipped ${location}: ${reason}`)
    }
    if (places.length === 0) throw new Error('No row is a valid place.')

    const isDryRun = values['dry-run']
    const pool = createPool(loadConfig().databaseUrl)
    const addedPlaces = await importPlaces(pool, places, {
        now: systemClock.now(),
        isDryRun,
        onProgress: count => printProgress(count, places.length),
    }).finally(() => pool.end())
    console.log(
        `${isDryRun ? 'Dry run: would add' : 'Added'} ${addedPlaces.length} (${formatKindCounts(addedPlaces)}), ` +
            `already had ${places.length - addedPlaces.length}, skipped ${skippedRows.length}.`,
    )
})
