import type { AxiosInstance } from 'axios'
import type { ScanResult } from '../../types/models'
import type { Shape } from '../../types/geometry'

export const scanShape = async (
    api: AxiosInstance,
    shape: Shape,
): Promise<ScanResult> => {
    const response =
        shape.shape === 'circle'
            ? await api.get<ScanResult>('/live', {
                  params: {
                      lat: shape.center.lat,
                      lon: shape.center.lon,
                      radius: shape.radiusM,
                  },
              })
            : await api.post<ScanResult>('/live/scan', {
                  polygon: shape.points,
              })
    return response.data
}
