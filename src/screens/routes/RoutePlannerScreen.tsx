import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const RoutePlannerScreen: React.FC<RootScreenProps<'RoutePlanner'>> = ({
    navigation,
}) => <ScreenFrame title="Route planner" onBack={navigation.goBack} />

export default RoutePlannerScreen
