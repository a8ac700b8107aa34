import CellPolygon from './CellPolygon'
import React from 'react'
import { applyOpacity } from '../../../theme/colors'
import { useAppTheme } from '../../../theme/themes'

interface GridLayerProps {
    tokens: string[]
}

const GridLayer: React.FC<GridLayerProps> = ({ tokens }) => {
    const { palette } = useAppTheme()
    return tokens.map(token => (
        <CellPolygon
            key={token}
            token={token}
            strokeColor={applyOpacity(palette.accent, 0.4)}
            strokeWidth={1}
        />
    ))
}

export default GridLayer
