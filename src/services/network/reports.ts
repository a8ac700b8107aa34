import type { ReportInput, SavedReport } from '../../types/models'
import type { AxiosInstance } from 'axios'

/** Repeating the call with the same input.id stores nothing new. */
export const createReport = async (
    api: AxiosInstance,
    input: ReportInput,
): Promise<SavedReport> => (await api.post<SavedReport>('/reports', input)).data
