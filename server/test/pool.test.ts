import { expect, it } from 'vitest'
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
