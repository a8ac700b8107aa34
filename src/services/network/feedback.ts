import type {
    ConfirmationInput,
    FlagInput,
    FlagResult,
    MapUpdateResponse,
} from '../../types/models'
import type { AxiosInstance } from 'axios'

export const createFlag = async (
    api: AxiosInstance,
    input: FlagInput,
): Promise<FlagResult> => (await api.post<FlagResult>('/flags', input)).data

export const createConfirmation = async (
    api: AxiosInstance,
    input: ConfirmationInput,
): Promise<MapUpdateResponse> =>
    (await api.post<MapUpdateResponse>('/confirmations', input)).data
