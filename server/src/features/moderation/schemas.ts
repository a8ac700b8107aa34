import {
    Time,
    Uuid,
    createEnumSchema,
    createObjectSchema,
} from '../../schemas/common.ts'
import { LiveReport } from '../reports/schemas.ts'
import { Place } from '../places/schemas.ts'
import { Type } from 'typebox'

export const QueueQuery = createObjectSchema({
    view: Type.Optional(
        Type.Unsafe<'pending' | 'hidden'>({
            ...createEnumSchema(['pending', 'hidden']),
            description:
                'pending (the default) awaits a decision, oldest first. hidden lists what moderators hid, newest first.',
        }),
    ),
    cursor: Type.Optional(
        Type.String({
            pattern: '^\\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
        }),
    ),
})

export const DecisionQuery = createObjectSchema({
    revision: Type.Optional(
        Type.Integer({
            minimum: 0,
            description:
                "The queue entry's revision. A mismatch gives already_handled.",
        }),
    ),
})

const Flags = Type.Array(
    createObjectSchema({ reason: Type.String(), createdAt: Time }),
)

export const QueueEntry = Type.Union(
    [
        createObjectSchema(
            {
                kind: Type.Literal('report'),
                id: Uuid,
                report: LiveReport,
                place: Type.Optional(Place),
                isHidden: Type.Boolean(),
                revision: Type.Integer(),
                flags: Flags,
            },
            'ReportQueueEntry',
        ),
        createObjectSchema(
            {
                kind: Type.Literal('place'),
                id: Uuid,
                place: Place,
                queuedAt: Time,
                flags: Flags,
                reporterTrust: Type.Optional(Type.Integer()),
            },
            'PlaceQueueEntry',
        ),
    ],
    { title: 'QueueEntry' },
)

export const QueuePage = createObjectSchema(
    {
        entries: Type.Array(QueueEntry),
        nextCursor: Type.Optional(Type.String()),
    },
    'QueuePage',
)
