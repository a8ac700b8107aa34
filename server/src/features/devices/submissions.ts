import {
    type SubmissionKind,
    assertBelowSubmissionLimit,
} from '../../rules/reports.ts'
import { ApiError } from '../../rules/errors.ts'
import { SUBMISSION_WINDOW_MS } from '../../rules/limits.ts'
import type { Transaction } from '../../database/pool.ts'

interface Submission {
    id: string
    deviceId: string
    kind: SubmissionKind
    targetId: string
}

const IS_ID_UNUSED =
    'NOT EXISTS (SELECT FROM reports WHERE id = $1) AND NOT EXISTS (SELECT FROM places WHERE id = $1)'

const createIdConflict = (id: string): ApiError =>
    new ApiError('id_conflict', `id ${id} is already in use`)

/** Reports and places share one id space, because a moderator's decision takes either. */
export const assertIdUnused = async (
    transaction: Transaction,
    id: string,
): Promise<void> => {
    const { rowCount } = await transaction.query(
        `SELECT WHERE NOT (${IS_ID_UNUSED})`,
        [id],
    )
    if (rowCount !== 0) throw createIdConflict(id)
}

/** Returns the id of the row that the device's earlier submission with this id produced. */
export const findSubmissionTarget = async (
    transaction: Transaction,
    id: string,
    deviceId: string,
): Promise<string | undefined> => {
    const { rows } = await transaction.query<{ targetId: string }>(
        'SELECT target_id AS "targetId" FROM submissions WHERE id = $1 AND device_id = $2',
        [id, deviceId],
    )
    return rows[0]?.targetId
}

/** Counts a submission toward the hourly limit of its kind. The caller holds the device's lock. */
export const recordSubmission = async (
    transaction: Transaction,
    { id, deviceId, kind, targetId }: Submission,
    now: number,
): Promise<void> => {
    const { rows } = await transaction.query<{ createdAt: Date }>(
        `SELECT created_at AS "createdAt" FROM submissions
         WHERE device_id = $1 AND kind = $2 AND created_at > $3 ORDER BY created_at`,
        [deviceId, kind, new Date(now - SUBMISSION_WINDOW_MS)],
    )
    assertBelowSubmissionLimit(
        kind,
        rows.map(row => row.createdAt.getTime()),
        now,
    )
    const { rowCount } = await transaction.query(
        `INSERT INTO submissions (id, device_id, kind, target_id, created_at)
         SELECT $1, $2, $3, $4, $5
         WHERE ${IS_ID_UNUSED}
         ON CONFLICT DO NOTHING`,
        [id, deviceId, kind, targetId, new Date(now)],
    )
    if (rowCount === 0) throw createIdConflict(id)
}
