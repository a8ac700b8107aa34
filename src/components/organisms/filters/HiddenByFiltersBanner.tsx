import type React from 'react'

const HiddenByFiltersBanner: React.FC = () => null

export default HiddenByFiltersBanner
