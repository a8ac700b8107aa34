import type React from 'react'

const ActiveFiltersBar: React.FC = () => null

export default ActiveFiltersBar
