import type React from 'react'

const FiltersSheet: React.FC = () => null

export default FiltersSheet
