import type { Device, StoredReport } from '../../rules/types.ts'
import { type OwnReport, buildOwnReport } from '../../rules/live-objects.ts'
import type { Database } from '../../database/pool.ts'
import { getPlaceId } from '../../rules/reports.ts'
import { getPlacesOfReports } from '../places/queries.ts'
import { listMergedReports } from './queries.ts'

export const describeOwnReports = async (
    database: Database,
    reports: StoredReport[],
    device: Device,
    now: number,
): Promise<OwnReport[]> => {
    const placeById = await getPlacesOfReports(database, reports)
    const mergedReports = await listMergedReports(
        database,
        reports.map(report => report.mergeId),
    )
    return reports.map(report =>
        buildOwnReport(report, {
            trust: device.trust,
            place: placeById.get(getPlaceId(report.input)),
            isMerged: mergedReports.some(
                other =>
                    other.mergeId === report.mergeId && other.id !== report.id,
            ),
            now,
        }),
    )
}
