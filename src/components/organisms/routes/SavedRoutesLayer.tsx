import type React from 'react'

const SavedRoutesLayer: React.FC = () => null

export default SavedRoutesLayer
