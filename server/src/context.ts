import type { Clock } from './clock.ts'
import type { Config } from './config.ts'
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import type { Pool } from 'pg'

export interface AppContext {
    pool: Pool
    clock: Clock
    config: Config
}

export type Routes = FastifyPluginAsyncTypebox<AppContext>
