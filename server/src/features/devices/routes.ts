import {
    NoContent,
    Uuid,
    createEnumSchema,
    createObjectSchema,
    createTextSchema,
} from '../../schemas/common.ts'
import { findDevice, updatePushToken } from './queries.ts'
import type { Routes } from '../../context.ts'
import { Type } from 'typebox'
import { deleteDevice } from './delete-device.ts'
import { getCredentialHash } from '../../plugins/device-identity.ts'
import { runTransaction } from '../../database/pool.ts'

const Profile = createObjectSchema(
    {
        id: Uuid,
        role: createEnumSchema(['player', 'moderator']),
        trust: Type.Integer({ minimum: 0, maximum: 100 }),
        isBlocked: Type.Optional(Type.Literal(true)),
    },
    'Profile',
)

const PushTokenInput = createObjectSchema({
    pushToken: Type.Union([createTextSchema(512), Type.Null()]),
})

export const deviceRoutes: Routes = async (app, { pool }) => {
    app.get(
        '/me',
        {
            schema: {
                summary: 'Get the device code, role and trust',
                response: { 200: Profile },
            },
        },
        async ({ device }) => ({
            id: device.id,
            role: device.role,
            trust: device.trust,
            isBlocked: device.isBlocked || undefined,
        }),
    )

    app.put(
        '/me/push-token',
        {
            schema: {
                summary: 'Store the push token, or remove it with null',
                body: PushTokenInput,
                response: { 204: NoContent },
            },
        },
        async ({ device, body }, reply) => {
            await updatePushToken(pool, device.id, body.pushToken)
            return reply.code(204).send()
        },
    )
}

/** Registered without device identity, so a repeated call does not recreate the device. */
export const deviceDeletionRoutes: Routes = async (app, { pool, clock }) => {
    app.delete(
        '/me',
        {
            schema: {
                summary: 'Delete all data of the device',
                response: { 204: NoContent },
            },
        },
        async (request, reply) => {
            const device = await findDevice(pool, getCredentialHash(request))
            if (device) {
                await runTransaction(pool, transaction =>
                    deleteDevice(transaction, device.id, clock.now()),
                )
            }
            return reply.code(204).send()
        },
    )
}
