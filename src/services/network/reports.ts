import type {
    MapUpdate,
    MapUpdateResponse,
    OwnReportPage,
    ReportDraft,
    SavedReport,
} from '../../types/models'
import type { AxiosInstance } from 'axios'

/** Repeating the call with the same reportId stores nothing new. */
export const createReport = async (
    api: AxiosInstance,
    reportId: string,
    draft: ReportDraft,
): Promise<SavedReport> =>
    (await api.post<SavedReport>('/reports', { ...draft, id: reportId })).data

/** Replaces the report's fields. In the JSON merge patch, each undefined field of draft becomes null, which removes it. */
export const updateReport = async (
    api: AxiosInstance,
    reportId: string,
    draft: ReportDraft,
): Promise<SavedReport> => {
    const patch = Object.fromEntries(
        Object.entries({ ...draft, id: reportId }).map(([name, value]) => [
            name,
            value ?? null,
        ]),
    )
    return (await api.patch<SavedReport>(`/reports/${reportId}`, patch)).data
}

export const deleteReport = async (
    api: AxiosInstance,
    reportId: string,
): Promise<MapUpdate> =>
    (await api.delete<MapUpdateResponse>(`/reports/${reportId}`)).data.mapUpdate

/** Resolves to one page, newest first. */
export const listOwnReports = async (
    api: AxiosInstance,
    offset: number,
): Promise<OwnReportPage> =>
    (await api.get<OwnReportPage>('/me/reports', { params: { offset } })).data
