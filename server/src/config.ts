import { type Static, Type } from 'typebox'
import { envSchema } from 'env-schema'
import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { isIP } from 'node:net'

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url))

const Environment = Type.Object({
    DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
    PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 3000 }),
    HOST: Type.String({ minLength: 1, default: '127.0.0.1' }),
    TRUST_PROXY: Type.String({ default: '' }),
    CORS_ORIGINS: Type.String({ default: '' }),
    IP_REQUEST_LIMIT: Type.Integer({ minimum: 1, default: 1200 }),
    IP_NEW_DEVICE_LIMIT: Type.Integer({ minimum: 1, default: 100 }),
})

export interface Config {
    databaseUrl: string
    port: number
    host: string
    trustedProxies: string[]
    corsOrigins: string[]
    ipRequestLimit: number
    ipNewDeviceLimit: number
}

type Variables = Record<string, string | undefined>

const isAddressOrRange = (item: string): boolean =>
    isIP(item.replace(/\/\d{1,3}$/, '')) !== 0

const isOrigin = (item: string): boolean =>
    item === '*' || (URL.canParse(item) && new URL(item).origin === item)

const parseList = (
    name: string,
    value: string,
    isValid: (item: string) => boolean,
    description: string,
): string[] => {
    const items = value
        .split(',')
        .map(item => item.trim())
        .filter(Boolean)
    const invalidItem = items.find(item => !isValid(item))
    if (invalidItem !== undefined) {
        throw new Error(
            `env/${name} must list ${description}, received "${invalidItem}"`,
        )
    }
    return items
}

/** Throws an error that names the invalid variable. */
export const parseConfig = (variables: Variables): Config => {
    const environment = envSchema<Static<typeof Environment>>({
        schema: Environment,
        data: variables,
        env: false,
    })
    return {
        databaseUrl: environment.DATABASE_URL,
        port: environment.PORT,
        host: environment.HOST,
        trustedProxies: parseList(
            'TRUST_PROXY',
            environment.TRUST_PROXY,
            isAddressOrRange,
            'IP addresses or CIDR ranges',
        ),
        corsOrigins: parseList(
            'CORS_ORIGINS',
            environment.CORS_ORIGINS,
            isOrigin,
            'origins such as https://example.org',
        ),
        ipRequestLimit: environment.IP_REQUEST_LIMIT,
        ipNewDeviceLimit: environment.IP_NEW_DEVICE_LIMIT,
    }
}

/** Precedence: the environment, then server/.env, then defaults. */
export const loadConfig = (defaults: Variables = {}): Config => {
    if (existsSync(ENV_FILE_PATH)) {
        process.loadEnvFile(ENV_FILE_PATH)
    }
    return parseConfig({ ...defaults, ...process.env })
}
