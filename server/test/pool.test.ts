import { expect, it } from 'vitest'
import { isDatabaseUnavailable } from '../src/database/errors.ts'
import { runTransaction } from '../src/database/pool.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

it('prepares a parameterized statement once per connection', async () => {
    const text = 'SELECT $1::int AS value'

    const { rows } = await runTransaction(server.pool, async transaction => {
        await transaction.query(text, [1])
        await transaction.query(text, [2])
        return transaction.query(
            'SELECT (generic_plans + custom_plans)::int AS "executionCount" FROM pg_prepared_statements WHERE statement = $1',
            [text],
        )
    })

    expect(rows).toEqual([{ executionCount: 2 }])
})

it('gives up on a database that does not answer and reports it as unavailable', async () => {
    const error = await server.pool
        .query('SET statement_timeout = 0; SELECT pg_sleep(20)')
        .catch(cause => cause)

    expect(isDatabaseUnavailable(error)).toBe(true)
})
