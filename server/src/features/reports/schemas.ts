import * as rules from '../../rules/types.ts'
import type {
    OwnReport as OwnReportValue,
    ViewedObject,
} from '../../rules/live-objects.ts'
import {
    SpeciesId,
    Time,
    Uuid,
    coordinateProperties,
    createEnumSchema,
    createObjectSchema,
    createTextSchema,
} from '../../schemas/common.ts'
import { type TObject, type TProperties, Type } from 'typebox'
import { GYM_SLOT_COUNT } from '../../rules/limits.ts'
import { Place } from '../places/schemas.ts'

const Form = Type.Optional(createTextSchema(40))
const Iv = Type.Optional(Type.Integer({ minimum: 0, maximum: 15 }))
const Cp = Type.Optional(Type.Integer({ minimum: 10, maximum: 9999 }))

export const ReportType = createEnumSchema(rules.REPORT_TYPES, 'ReportType')

const INPUT_PROPERTIES: Record<rules.ReportType, TProperties> = {
    spawn: {
        ...coordinateProperties,
        speciesId: SpeciesId,
        form: Form,
        level: Type.Optional(
            Type.Number({ minimum: 1, maximum: 50, multipleOf: 0.5 }),
        ),
        ivAtk: Iv,
        ivDef: Iv,
        ivSta: Iv,
        cp: Cp,
        weatherBoosted: Type.Optional(Type.Boolean()),
        despawnAt: Time,
        isDespawnEstimated: Type.Optional(Type.Boolean()),
    },
    raid: {
        placeId: Uuid,
        tier: createEnumSchema(rules.RAID_TIERS, 'RaidTier'),
        bossSpeciesId: Type.Optional(SpeciesId),
        bossForm: Form,
        startAt: Time,
    },
    quest: {
        placeId: Uuid,
        task: createTextSchema(120),
        rewardType: createEnumSchema(rules.REWARD_TYPES, 'RewardType'),
        rewardRef: createTextSchema(60),
        rewardAmount: Type.Optional(
            Type.Integer({ minimum: 1, maximum: 1_000_000 }),
        ),
    },
    invasion: {
        placeId: Uuid,
        kind: createEnumSchema(rules.INVASION_KINDS, 'InvasionKind'),
        gruntType: Type.Optional(createTextSchema(40)),
        endAt: Time,
    },
    lure: {
        placeId: Uuid,
        kind: createEnumSchema(rules.LURE_KINDS, 'LureKind'),
        endAt: Time,
    },
    gym: {
        placeId: Uuid,
        team: createEnumSchema(rules.TEAMS, 'Team'),
        openSlots: Type.Integer({ minimum: 0, maximum: GYM_SLOT_COUNT }),
        defenders: Type.Array(
            createObjectSchema(
                { speciesId: SpeciesId, form: Form, cp: Cp },
                'Defender',
            ),
            { maxItems: GYM_SLOT_COUNT },
        ),
    },
    weather: {
        ...coordinateProperties,
        condition: createEnumSchema(
            rules.WEATHER_CONDITIONS,
            'WeatherCondition',
        ),
    },
}

const DERIVED_PROPERTIES: Partial<Record<rules.ReportType, TProperties>> = {
    quest: { day: Type.String({ format: 'date' }) },
    weather: { s2L10: Type.String(), hour: Time },
}

const getInputProperties = (type: rules.ReportType): TProperties => ({
    id: Uuid,
    type: Type.Literal(type),
    ...INPUT_PROPERTIES[type],
})

const getObjectProperties = (type: rules.ReportType): TProperties => ({
    ...getInputProperties(type),
    ...DERIVED_PROPERTIES[type],
    ...coordinateProperties,
    reportedAt: Time,
    endAt: Time,
    reporterTrust: Type.Integer({ minimum: 0, maximum: 100 }),
    isOwn: Type.Boolean(),
    presentCount: Type.Optional(
        Type.Integer({ description: '"Still here" answers.' }),
    ),
    goneCount: Type.Optional(Type.Integer({ description: '"Gone" answers.' })),
})

export const createLiveReportSchema = (type: rules.ReportType): TObject =>
    createObjectSchema(
        getObjectProperties(type),
        type.charAt(0).toUpperCase() + type.slice(1),
    )

export const ReportInput = Type.Unsafe<rules.ReportInput & { id: string }>({
    title: 'ReportInput',
    type: 'object',
    required: ['type'],
    properties: { type: ReportType },
    discriminator: { propertyName: 'type' },
    oneOf: rules.REPORT_TYPES.map(type =>
        createObjectSchema(getInputProperties(type)),
    ),
})

export const ReportPatch = Type.Unsafe<Record<string, unknown>>({
    title: 'ReportPatch',
    description:
        'A JSON merge patch: null removes a field. The result must be a valid ReportInput of the same type.',
    type: 'object',
    additionalProperties: true,
})

export const LiveReport = Type.Unsafe<ViewedObject>({
    title: 'LiveReport',
    oneOf: rules.REPORT_TYPES.map(createLiveReportSchema),
})

export const MapUpdate = Type.Object(
    {
        staleIds: Type.Array(Uuid),
        objects: Type.Array(LiveReport),
        places: Type.Array(Place),
    },
    {
        title: 'MapUpdate',
        description:
            'The effect of a write on the map: remove staleIds, then add objects and places.',
        additionalProperties: false,
    },
)

export const MapUpdateResponse = createObjectSchema(
    { mapUpdate: MapUpdate },
    'MapUpdateResponse',
)

const createOwnReportUnion = (
    title: string,
    extraProperties: TProperties,
): object => ({
    title,
    oneOf: rules.REPORT_TYPES.map(type =>
        createObjectSchema({
            ...getObjectProperties(type),
            status: createEnumSchema(
                ['live', 'ended', 'hidden'],
                'ReportStatus',
            ),
            editableUntil: Time,
            isMerged: Type.Boolean(),
            place: Type.Optional(Place),
            ...extraProperties,
        }),
    ),
})

export const OwnReport = Type.Unsafe<OwnReportValue>(
    createOwnReportUnion('OwnReport', {}),
)

export const SavedReport = Type.Unsafe<OwnReportValue>(
    createOwnReportUnion('SavedReport', { mapUpdate: MapUpdate }),
)
