import pg from 'pg'

const nameByText = new Map<string, string>()

const getStatementName = (text: string): string => {
    if (!nameByText.has(text)) {
        nameByText.set(text, `statement-${nameByText.size}`)
    }
    return nameByText.get(text)!
}

/**
 * Runs each query(text, values) as a named prepared statement, which PostgreSQL parses once per
 * connection. Values must therefore be parameters, never part of text.
 */
export class PreparingClient extends pg.Client {
    // The return type never is assignable to that of every overload.
    override query(query: unknown, ...rest: unknown[]): never {
        const config =
            typeof query === 'string' && Array.isArray(rest[0])
                ? { name: getStatementName(query), text: query }
                : query
        return Reflect.apply(super.query, this, [config, ...rest]) as never
    }
}
