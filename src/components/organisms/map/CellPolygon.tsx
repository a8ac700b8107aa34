import type { PolygonProps } from '../../../types/map'
import React from 'react'
import { getCellVertices } from '../../../domain/s2-cells'
import { useDependencies } from '../../../context/runtime-context'

interface CellPolygonProps extends Omit<PolygonProps, 'points'> {
    token: string
}

const CellPolygon: React.FC<CellPolygonProps> = ({ token, ...style }) => {
    const { Polygon } = useDependencies().map
    return <Polygon points={getCellVertices(token)} {...style} />
}

export default React.memo(CellPolygon)
