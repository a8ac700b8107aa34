import { createServer } from 'node:net'
import { once } from 'node:events'

export const findFreePort = async () => {
    const listener = createServer().listen(0, '127.0.0.1')
    await once(listener, 'listening')
    const { port } = listener.address()
    await once(listener.close(), 'close')
    return port
}
